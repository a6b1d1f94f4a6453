apple: manzanas
pear: peras
peach: melocotones
apricot: albaricoques
cherry: cerezas
plum: ciruelas
strawberry: fresas
raspberry: frambuesas
grape: uvas
orange: naranjas
lemon: limón
grapefruit: pomelo
citrus_fruit: cítricos
banana: plátanos
kiwi: kiwi
mango: mango
pineapple: piña
melon: melón
watermelon: sandía
fig: higos
raisin: pasas
coconut: coco
avocado: aguacate
tomato: tomate
potato: patatas
carrot: zanahorias
onion: cebolla
garlic: ajo
leek: puerros
sweet_pepper: pimientos
aubergine: berenjena
courgette: calabacín
cucumber: pepino
lettuce: lechuga
spinach: espinacas
cabbage: col y repollo
broccoli: brócoli
asparagus: espárragos
beetroot: remolacha
pumpkin: calabaza
yam: ñame
celery: apio
mushroom: setas y champiñones
olive: aceitunas
seaweed: algas
pulses: legumbres
bean: alubias y judías
broad_bean: habas
pea: guisantes
chickpea: garbanzos
lentil: lentejas
soy: soja
soy_sauce: salsa de soja
lupin: altramuces
peanuts: cacahuetes
tree_nuts: frutos secos
almond: almendras
hazelnut: avellanas
walnut: nueces
cashew: anacardos
pistachio: pistachos
pecan: nueces pecanas
brazil_nut: nueces de Brasil
macadamia: nueces de macadamia
pine_nut: piñones
chestnut: castañas
sesame: sésamo
sunflower_seed: pipas de girasol
poppy_seed: semillas de amapola
mustard: mostaza
chilli: guindilla y chile
black_pepper: pimienta negra
coriander: cilantro
parsley: perejil
cinnamon: canela
ginger: jengibre
salt: sal
sugar: azúcar
gluten: gluten
wheat: trigo
barley: cebada
rye: centeno
oats: avena
buckwheat: trigo sarraceno
maize: maíz
rice: arroz
bread: pan
yeast: levadura
meat: carne
pork: cerdo
ham: jamón
bacon: beicon y panceta
lard: manteca de cerdo
beef: carne de vacuno
veal: ternera
lamb: cordero
chicken: pollo
duck: pato
horse_meat: carne de caballo
offal: casquería
gelatine: gelatina
fish: pescado
salmon: salmón
tuna: atún y bonito
cod: bacalao
mackerel: caballa
anchovy: anchoas y boquerones
fish_roe: huevas de pescado
shellfish: marisco
prawn: gambas, langostinos y camarones
crab: cangrejo, centollo, nécora y buey de mar
lobster: langosta y bogavante
mussel: mejillones
clam: almejas y chirlas
oyster: ostras
squid: calamares y chipirones
octopus: pulpo
milk: leche
cheese: queso
butter: mantequilla
cream: nata
yoghurt: yogur
egg: huevo
mayonnaise: mayonesa
honey: miel
chocolate: chocolate
vinegar: vinagre
sulphites: sulfitos
msg: glutamato monosódico
still_water: agua sin gas
sparkling_water: agua con gas
coffee: café
tea: té
herbal_tea: infusión
hot_chocolate: chocolate caliente
orange_juice: zumo de naranja
apple_juice: zumo de manzana
cola: refresco de cola
beer: cerveza
red_wine: vino tinto
white_wine: vino blanco
head: cabeza
face: cara
eye: ojo
ear: oído
nose: nariz
mouth: boca
lip: labio
tongue: lengua
tooth: diente
throat: garganta
neck: cuello
shoulder: hombro
arm: brazo
elbow: codo
wrist: muñeca
hand: mano
finger: dedo de la mano
chest: pecho
breast: mama
rib: costilla
back: espalda
stomach: estómago
hip: cadera
leg: pierna
knee: rodilla
ankle: tobillo
foot: pie
toe: dedo del pie
skin: piel
heart: corazón
lung: pulmón
kidney: riñón
liver: hígado
bladder: vejiga
genitals: genitales
blood: sangre
headache: dolor de cabeza
fever: fiebre
cough: tos
common_cold: resfriado
flu: gripe
sore_throat: dolor de garganta
blocked_nose: congestión nasal
earache: dolor de oído
toothache: dolor de muelas
stomach_ache: dolor de estómago
back_pain: dolor de espalda
period_pain: dolor de regla
nausea: náuseas
vomiting: vómitos
diarrhoea: diarrea
constipation: estreñimiento
heartburn: ardor de estómago
dizziness: mareos
rash: sarpullido
itching: picor
swelling: hinchazón
sunburn: quemadura solar
blister: ampolla
insect_bite: picadura de insecto
travel_sickness: mareo en los viajes
insomnia: insomnio
cystitis: cistitis
thrush: candidiasis
type_1_diabetes: diabetes tipo uno
type_2_diabetes: diabetes tipo dos
epilepsy: epilepsia
asthma: asma
copd: enfermedad pulmonar obstructiva crónica
sleep_apnoea: apnea del sueño
pregnancy: embarazo
breastfeeding: lactancia materna
pacemaker: marcapasos
high_blood_pressure: hipertensión
low_blood_pressure: hipotensión
heart_disease: enfermedad cardíaca
atrial_fibrillation: fibrilación auricular
previous_heart_attack: infarto previo
previous_stroke: ictus previo
thrombosis: trombosis
haemophilia: hemofilia
anaemia: anemia
sickle_cell_disease: anemia falciforme
kidney_disease: enfermedad renal
liver_disease: enfermedad hepática
hypothyroidism: hipotiroidismo
adrenal_insufficiency: insuficiencia suprarrenal
cancer: cáncer
organ_transplant: trasplante de órgano
weakened_immune_system: inmunodepresión
hiv:
  target: VIH
  pronunciation: OO-beh ee AH-cheh
  audioText: uve i hache
crohns_disease: enfermedad de Crohn
ulcerative_colitis: colitis ulcerosa
stoma: estoma
arthritis: artritis
migraine: migraña
multiple_sclerosis: esclerosis múltiple
parkinsons_disease: párkinson
dementia: demencia
autism: autismo
depression: depresión
anxiety_disorder: trastorno de ansiedad
deafness: sordera
visual_impairment: discapacidad visual
hay_fever: alergia al polen
insect_sting_allergy: alergia a las picaduras de insectos
ibuprofen: ibuprofeno
paracetamol: paracetamol
aspirin: aspirina
naproxen: naproxeno
diclofenac: diclofenaco
metamizole: metamizol
nsaids: antiinflamatorios no esteroideos
codeine: codeína
morphine: morfina
tramadol: tramadol
opioids: opioides
antibiotics: antibióticos
penicillin: penicilina
amoxicillin: amoxicilina
cephalosporins: cefalosporinas
sulfonamides: sulfamidas
antihistamines: antihistamínicos
cetirizine: cetirizina
loratadine: loratadina
adrenaline_auto_injector: autoinyector de adrenalina
salbutamol: salbutamol
steroid_inhaler: inhalador de corticoides
prednisolone: prednisolona
hydrocortisone: hidrocortisona
insulin: insulina
metformin: metformina
glucagon: glucagón
semaglutide: semaglutida
anticoagulants: anticoagulantes
warfarin: warfarina
apixaban: apixabán
rivaroxaban: rivaroxabán
clopidogrel: clopidogrel
beta_blockers: betabloqueantes
ace_inhibitors: inhibidores de la enzima convertidora de angiotensina
amlodipine: amlodipino
diuretics: diuréticos
statins: estatinas
glyceryl_trinitrate: nitroglicerina
levothyroxine: levotiroxina
omeprazole: omeprazol
antacids: antiácidos
loperamide: loperamida
laxatives: laxantes
oral_rehydration_salts: suero oral
antidepressants: antidepresivos
sertraline: sertralina
lithium: litio
levetiracetam: levetiracetam
lamotrigine: lamotrigina
valproate: valproato
methylphenidate: metilfenidato
immunosuppressants: inmunosupresores
contraceptive_pill: píldora anticonceptiva
local_anaesthetics: anestésicos locales
general_anaesthetics: anestésicos generales
latex: látex
iodinated_contrast: contraste yodado
plasters: tiritas
bandage: venda
antiseptic: antiséptico
thermometer: termómetro
nappies: pañales
baby_wipes: toallitas de bebé
baby_formula: leche de fórmula
dummy: chupete
tampons: tampones
sanitary_towels: compresas
condoms: preservativos
pregnancy_test: prueba de embarazo
sun_cream: crema solar
insect_repellent: repelente de insectos
toothbrush: cepillo de dientes
toothpaste: pasta de dientes
soap: jabón
shampoo: champú
deodorant: desodorante
razor: maquinilla de afeitar
tissues: pañuelos de papel
toilet_paper: papel higiénico
contact_lens_solution: líquido para lentillas
eye_drops: colirio
earplugs: tapones para los oídos
hand_sanitiser: gel hidroalcohólico
face_mask: mascarilla
t_shirt: camiseta
shirt: camisa
jumper: jersey
jacket: chaqueta
coat: abrigo
raincoat: chubasquero
trousers: pantalones
jeans: vaqueros
shorts: pantalones cortos
skirt: falda
dress: vestido
underwear: ropa interior
bra: sujetador
socks: calcetines
shoes: zapatos
trainers: zapatillas de deporte
sandals: sandalias
boots: botas
swimsuit: bañador
hat: sombrero
scarf: bufanda
gloves: guantes
belt: cinturón
black: negro
white: blanco
grey: gris
red: rojo
blue: azul
green: verde
yellow: amarillo
orange_colour: naranja
pink: rosa
purple: morado
brown: marrón
beige: beis
passport: pasaporte
identity_card: carné de identidad
driving_licence: carné de conducir
wallet: cartera
bank_card: tarjeta bancaria
cash: dinero en efectivo
phone: móvil
charger: cargador
power_bank: batería externa
plug_adapter: adaptador de enchufe
laptop: portátil
tablet_computer: tableta
camera: cámara
headphones: auriculares
handbag: bolso
rucksack: mochila
suitcase: maleta
keys: llaves
ticket: billete
glasses: gafas
sunglasses: gafas de sol
watch: reloj
ring: anillo
umbrella: paraguas
pushchair: carrito de bebé
wheelchair: silla de ruedas
walking_stick: bastón
hearing_aid: audífono
bicycle: bicicleta
car: coche
petrol: gasolina
diesel: gasóleo
engine: motor
engine_oil: aceite del motor
coolant: líquido refrigerante
car_battery: batería
tyre: neumático
spare_wheel: rueda de repuesto
brakes: frenos
clutch: embrague
gearbox: caja de cambios
steering_wheel: volante
headlight: faro
indicator: intermitente
windscreen: parabrisas
windscreen_wipers: limpiaparabrisas
wing_mirror: retrovisor
bumper: parachoques
bonnet: capó
car_boot: maletero
seat_belt: cinturón de seguridad
number_plate: matrícula
snow_chains: cadenas para la nieve
door: puerta
lock: cerradura
window: ventana
light: luz
socket: enchufe
heating: calefacción
air_conditioning: aire acondicionado
fan: ventilador
shower: ducha
tap: grifo
sink: lavabo
toilet: váter
fridge: nevera
cooker: cocina
oven: horno
microwave: microondas
kettle: hervidor
dishwasher: lavavajillas
washing_machine: lavadora
iron: plancha
hairdryer: secador de pelo
television: televisión
safe: caja fuerte
towel: toalla
pillow: almohada
blanket: manta
bed_sheet: sábana
rubbish_bin: cubo de la basura
cash_machine: cajero automático
bank: banco
pharmacy: farmacia
hospital: hospital
police_station: comisaría
post_office: oficina de correos
supermarket: supermercado
bakery: panadería
market: mercado
railway_station: estación de tren
metro_station: estación de metro
bus_stop: parada de autobús
taxi_rank: parada de taxis
petrol_station: gasolinera
car_park: aparcamiento
tourist_office: oficina de turismo
public_toilet: aseo público
launderette: lavandería
hairdresser: peluquería
playground: parque infantil
beach: playa
town_centre: centro
fruit: fruta
vegetables: verduras y hortalizas
ice_cream: helado
pasta: pasta
biscuit: galletas
crisps: patatas fritas de bolsa
olive_oil: aceite de oliva
jam: mermelada
tofu: tofu
fish_stock: caldo de pescado
meat_stock: caldo de carne o de ave
ice_cubes: cubitos de hielo
thumb: pulgar
shortness_of_breath: dificultad para respirar
palpitations: palpitaciones
nosebleed: hemorragia nasal
conjunctivitis: conjuntivitis
cough_syrup: jarabe para la tos
shower_gel: gel de ducha
after_sun: crema para después del sol
lip_balm: bálsamo labial
tweezers: pinzas de depilar
comb: peine
baby_bottle: biberón
laundry_detergent: detergente para la ropa
incontinence_pads: compresas para la incontinencia
contact_lenses: lentillas
helmet: casco
ski_boots: botas de esquí
car_key: llave del coche
water_bottle: botella de agua
pen: bolígrafo
crutches: muletas
skis: esquís
tent: tienda de campaña
gas_canister: cartucho de gas
padlock: candado
soft_toy: peluche
warning_light: testigo del salpicadero
jump_leads: pinzas de arranque
lift: ascensor
remote_control: mando a distancia
corkscrew: sacacorchos
coffee_machine: cafetera
restaurant: restaurante
convenience_store: tienda de alimentación
swimming_pool: piscina
repair_garage: taller mecánico
bike_shop: tienda de bicicletas
optician: óptica
sweetener: edulcorante artificial
childrens_paracetamol: paracetamol infantil
childrens_ibuprofen: ibuprofeno infantil
glucose_test_strips: tiras reactivas de glucosa
knee_support: rodillera
insulin_needles: agujas para pluma de insulina
