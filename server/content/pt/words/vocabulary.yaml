apple: maçã
pear: pera
peach: pêssego
apricot: alperce
cherry: cerejas
plum: ameixas
strawberry: morangos
raspberry: framboesas
grape: uvas
orange: laranja
lemon: limão
grapefruit: toranja
citrus_fruit: citrinos
banana: banana
kiwi: kiwi
mango: manga
pineapple: ananás
melon: melão
watermelon: melancia
fig: figos
raisin: passas
coconut: coco
avocado: abacate
tomato: tomate
potato: batata
carrot: cenoura
onion: cebola
garlic: alho
leek: alho-francês
sweet_pepper: pimentos
aubergine: beringela
courgette: curgete
cucumber: pepino
lettuce: alface
spinach: espinafres
cabbage: couve ou repolho
broccoli: brócolos
asparagus: espargos
beetroot: beterraba
pumpkin: abóbora
yam: inhame
celery: aipo
mushroom: cogumelos
olive: azeitonas
seaweed: algas
pulses: leguminosas
bean: feijão
broad_bean: favas
pea: ervilhas
chickpea: grão-de-bico
lentil: lentilhas
soy: soja
soy_sauce: molho de soja
lupin: tremoços
peanuts: amendoim
tree_nuts: frutos de casca rija
almond: amêndoas
hazelnut: avelãs
walnut: nozes
cashew: caju
pistachio: pistácios
pecan: noz-pecã
brazil_nut: castanha do Brasil
macadamia: macadâmia
pine_nut: pinhões
chestnut: castanhas
sesame: sésamo
sunflower_seed: sementes de girassol
poppy_seed: sementes de papoila
mustard: mostarda
chilli: malagueta ou piripíri
black_pepper: pimenta preta
coriander: coentros
parsley: salsa
cinnamon: canela
ginger: gengibre
salt: sal
sugar: açúcar
gluten: glúten
wheat: trigo
barley: cevada
rye: centeio
oats: aveia
buckwheat: trigo-sarraceno
maize: milho
rice: arroz
bread: pão
yeast: levedura ou fermento de padeiro
meat: carne
pork: carne de porco
ham: fiambre ou presunto
bacon: bacon ou toucinho
lard: banha
beef: carne de vaca
veal: vitela
lamb: borrego ou cordeiro
chicken: frango ou galinha
duck: pato
horse_meat: carne de cavalo
offal: miudezas ou vísceras
gelatine: gelatina
fish: peixe
salmon: salmão
tuna: atum
cod: bacalhau fresco ou salgado
mackerel: cavala ou sarda
anchovy: anchovas ou biqueirão
fish_roe: ovas de peixe
shellfish: marisco ou moluscos
prawn: camarão ou gambas
crab: caranguejo, sapateira ou santola
lobster: lagosta ou lavagante
mussel: mexilhão
clam: amêijoas ou conquilhas
oyster: ostras
squid: lulas ou potas
octopus: polvo
milk: leite
cheese: queijo
butter: manteiga
cream: natas
yoghurt: iogurte
egg: ovos
mayonnaise: maionese
honey: mel
chocolate: chocolate
vinegar: vinagre
sulphites: sulfitos
msg: glutamato monossódico
still_water: água sem gás
sparkling_water: água com gás
coffee: café
tea: chá
herbal_tea: infusão
hot_chocolate: chocolate quente
orange_juice: sumo de laranja
apple_juice: sumo de maçã
cola: cola
beer: cerveja
red_wine: vinho tinto
white_wine: vinho branco
head: cabeça
face: cara
eye: olho
ear: ouvido
nose: nariz
mouth: boca
lip: lábio
tongue: língua
tooth: dente
throat: garganta
neck: pescoço
shoulder: ombro
arm: braço
elbow: cotovelo
wrist: pulso
hand: mão
finger: dedo
chest: peito
breast: mama
rib: costela
back: costas
stomach: barriga
hip: anca
leg: perna
knee: joelho
ankle: tornozelo
foot: pé
toe: dedo do pé
skin: pele
heart: coração
lung: pulmão
kidney: rim
liver: fígado
bladder: bexiga
genitals: órgãos genitais
blood: sangue
headache: dor de cabeça
fever: febre
cough: tosse
common_cold: constipação
flu: gripe
sore_throat: dor de garganta
blocked_nose: nariz entupido
earache: dor de ouvidos
toothache: dor de dentes
stomach_ache: dor de barriga
back_pain: dores nas costas
period_pain: dores menstruais
nausea: náuseas
vomiting: vómitos
diarrhoea: diarreia
constipation: prisão de ventre
heartburn: azia
dizziness: tonturas
rash: erupção cutânea
itching: comichão
swelling: inchaço
sunburn: queimadura solar
blister: bolha
insect_bite: picada de inseto
travel_sickness: enjoo de viagem
insomnia: insónia
cystitis: cistite
thrush: candidíase
type_1_diabetes: diabetes tipo um
type_2_diabetes: diabetes tipo dois
epilepsy: epilepsia
asthma: asma
copd: doença pulmonar obstrutiva crónica
sleep_apnoea: apneia do sono
pregnancy: gravidez
breastfeeding: amamentação
pacemaker: pacemaker
high_blood_pressure: tensão alta
low_blood_pressure: tensão baixa
heart_disease: doença cardíaca
atrial_fibrillation: fibrilhação auricular
previous_heart_attack: antecedentes de enfarte
previous_stroke: antecedentes de acidente vascular cerebral
thrombosis: trombose
haemophilia: hemofilia
anaemia: anemia
sickle_cell_disease: drepanocitose
kidney_disease: doença renal
liver_disease: doença do fígado
hypothyroidism: hipotiroidismo
adrenal_insufficiency: insuficiência suprarrenal
cancer: cancro
organ_transplant: transplante de órgão
weakened_immune_system: sistema imunitário enfraquecido
hiv: vírus da imunodeficiência humana
crohns_disease: doença de Crohn
ulcerative_colitis: colite ulcerosa
stoma: estoma
arthritis: artrite
migraine: enxaqueca
multiple_sclerosis: esclerose múltipla
parkinsons_disease: doença de Parkinson
dementia: demência
autism: autismo
depression: depressão
anxiety_disorder: perturbação de ansiedade
deafness: surdez
visual_impairment: deficiência visual
hay_fever: alergia ao pólen
insect_sting_allergy: alergia a picadas de insetos
ibuprofen: ibuprofeno
paracetamol: paracetamol
aspirin: aspirina
naproxen: naproxeno
diclofenac: diclofenac
metamizole: metamizol
nsaids: anti-inflamatórios não esteroides
codeine: codeína
morphine: morfina
tramadol: tramadol
opioids: opioides
antibiotics: antibióticos
penicillin: penicilina
amoxicillin: amoxicilina
cephalosporins: cefalosporinas
sulfonamides: sulfonamidas
antihistamines: anti-histamínicos
cetirizine: cetirizina
loratadine: loratadina
adrenaline_auto_injector: caneta de adrenalina
salbutamol: salbutamol
steroid_inhaler: inalador de corticoides
prednisolone: prednisolona
hydrocortisone: hidrocortisona
insulin: insulina
metformin: metformina
glucagon: glucagon
semaglutide: semaglutido
anticoagulants: anticoagulantes
warfarin: varfarina
apixaban: apixabano
rivaroxaban: rivaroxabano
clopidogrel: clopidogrel
beta_blockers: betabloqueadores
ace_inhibitors: inibidores da enzima de conversão da angiotensina
amlodipine: amlodipina
diuretics: diuréticos
statins: estatinas
glyceryl_trinitrate: nitroglicerina
levothyroxine: levotiroxina
omeprazole: omeprazol
antacids: antiácidos
loperamide: loperamida
laxatives: laxantes
oral_rehydration_salts: sais de reidratação oral
antidepressants: antidepressivos
sertraline: sertralina
lithium: lítio
levetiracetam: levetiracetam
lamotrigine: lamotrigina
valproate: valproato
methylphenidate: metilfenidato
immunosuppressants: imunossupressores
contraceptive_pill: pílula contracetiva
local_anaesthetics: anestésicos locais
general_anaesthetics: anestésicos gerais
latex: látex
iodinated_contrast: contraste iodado
plasters: pensos rápidos
bandage: ligadura
antiseptic: antissético
thermometer: termómetro
nappies: fraldas
baby_wipes: toalhitas
baby_formula: leite para bebé
dummy: chupeta
tampons: tampões
sanitary_towels: pensos higiénicos
condoms: preservativos
pregnancy_test: teste de gravidez
sun_cream: protetor solar
insect_repellent: repelente de insetos
toothbrush: escova de dentes
toothpaste: pasta de dentes
soap: sabonete
shampoo: champô
deodorant: desodorizante
razor: lâmina de barbear
tissues: lenços de papel
toilet_paper: papel higiénico
contact_lens_solution: líquido para lentes de contacto
eye_drops: gotas para os olhos
earplugs: tampões para os ouvidos
hand_sanitiser: desinfetante para as mãos
face_mask: máscara
t_shirt: t-shirt
shirt: camisa
jumper: camisola
jacket: casaco
coat: casaco comprido
raincoat: impermeável
trousers: calças
jeans: calças de ganga
shorts: calções
skirt: saia
dress: vestido
underwear: roupa interior
bra: sutiã
socks: meias
shoes: sapatos
trainers: sapatilhas
sandals: sandálias
boots: botas
swimsuit: fato de banho
hat: chapéu
scarf: cachecol
gloves: luvas
belt: cinto
black: preto
white: branco
grey: cinzento
red: vermelho
blue: azul
green: verde
yellow: amarelo
orange_colour: cor de laranja
pink: cor-de-rosa
purple: roxo
brown: castanho
beige: bege
passport: passaporte
identity_card: cartão de identidade
driving_licence: carta de condução
wallet: carteira
bank_card: cartão bancário
cash: dinheiro
phone: telemóvel
charger: carregador
power_bank: bateria externa
plug_adapter: adaptador de tomada
laptop: computador portátil
tablet_computer: tablet
camera: máquina fotográfica
headphones: auscultadores
handbag: mala de mão
rucksack: mochila
suitcase: mala de viagem
keys: chaves
ticket: bilhete
glasses: óculos
sunglasses: óculos de sol
watch: relógio
ring: anel
umbrella: guarda-chuva
pushchair: carrinho de bebé
wheelchair: cadeira de rodas
walking_stick: bengala
hearing_aid: aparelho auditivo
bicycle: bicicleta
car: carro
petrol: gasolina
diesel: gasóleo
engine: motor
engine_oil: óleo do motor
coolant: líquido de refrigeração
car_battery: bateria
tyre: pneu
spare_wheel: roda sobresselente
brakes: travões
clutch: embraiagem
gearbox: caixa de velocidades
steering_wheel: volante
headlight: farol
indicator: pisca
windscreen: para-brisas
windscreen_wipers: limpa-para-brisas
wing_mirror: retrovisor lateral
bumper: para-choques
bonnet: capô
car_boot: bagageira
seat_belt: cinto de segurança
number_plate: matrícula
snow_chains: correntes de neve
door: porta
lock: fechadura
window: janela
light: luz
socket: tomada
heating: aquecimento
air_conditioning: ar condicionado
fan: ventoinha
shower: chuveiro
tap: torneira
sink: lavatório
toilet: sanita
fridge: frigorífico
cooker: fogão
oven: forno
microwave: micro-ondas
kettle: chaleira
dishwasher: máquina da loiça
washing_machine: máquina da roupa
iron: ferro de engomar
hairdryer: secador de cabelo
television: televisão
safe: cofre
towel: toalha
pillow: almofada
blanket: cobertor
bed_sheet: lençol
rubbish_bin: caixote do lixo
cash_machine: multibanco
bank: banco
pharmacy: farmácia
hospital: hospital
police_station: esquadra
post_office: correios
supermarket: supermercado
bakery: padaria
market: mercado
railway_station: estação de comboios
metro_station: estação de metro
bus_stop: paragem de autocarro
taxi_rank: praça de táxis
petrol_station: bomba de gasolina
car_park: parque de estacionamento
tourist_office: posto de turismo
public_toilet: casa de banho pública
launderette: lavandaria
hairdresser: cabeleireiro
playground: parque infantil
beach: praia
town_centre: centro da cidade
fruit: fruta
vegetables: legumes ou hortaliças
ice_cream: gelado
pasta: massa
biscuit: bolachas
crisps: batatas fritas de pacote
olive_oil: azeite
jam: compota ou doce de fruta
tofu: tofu
fish_stock: caldo de peixe
meat_stock: caldo de carne ou de galinha
ice_cubes: cubos de gelo
thumb: polegar
shortness_of_breath: falta de ar
palpitations: palpitações
nosebleed: hemorragia nasal
conjunctivitis: conjuntivite
cough_syrup: xarope para a tosse
shower_gel: gel de banho
after_sun: loção pós-solar
lip_balm: batom do cieiro
tweezers: pinça
comb: pente
baby_bottle: biberão
laundry_detergent: detergente para a roupa
incontinence_pads: pensos para a incontinência
contact_lenses: lentes de contacto
helmet: capacete
ski_boots: botas de esqui
car_key: chave do carro
water_bottle: garrafa de água
pen: caneta
crutches: canadianas
skis: esquis
tent: tenda
gas_canister: cartucho de gás
padlock: cadeado
soft_toy: peluche
warning_light: luz de aviso
jump_leads: cabos de bateria
lift: elevador
remote_control: comando
corkscrew: saca-rolhas
coffee_machine: máquina de café
restaurant: restaurante
convenience_store: loja de conveniência
swimming_pool: piscina
repair_garage: oficina de automóveis
bike_shop: loja de bicicletas
optician: ótica
sweetener: adoçante artificial
childrens_paracetamol: paracetamol para crianças
childrens_ibuprofen: ibuprofeno para crianças
glucose_test_strips: tiras de teste de glicemia
knee_support: joelheira elástica
insulin_needles: agulhas para caneta de insulina
