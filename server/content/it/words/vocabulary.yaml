apple: mele
pear: pere
peach: pesche
apricot: albicocche
cherry: ciliegie
plum: prugne o susine
strawberry: fragole
raspberry: lamponi
grape: uva
orange: arance
lemon: limone
grapefruit: pompelmo
citrus_fruit: agrumi
banana: banane
kiwi: kiwi
mango: mango
pineapple: ananas
melon: melone
watermelon: anguria o cocomero
fig: fichi
raisin: uvetta
coconut: cocco
avocado: avocado
tomato: pomodori
potato: patate
carrot: carote
onion: cipolla
garlic: aglio
leek: porri
sweet_pepper: peperoni
aubergine: melanzane
courgette: zucchine
cucumber: cetriolo
lettuce: lattuga
spinach: spinaci
cabbage: cavolo o verza
broccoli: broccoli
asparagus: asparagi
beetroot: barbabietola
pumpkin: zucca
yam: igname
celery: sedano
mushroom: funghi
olive: olive
seaweed: alghe
pulses: legumi
bean: fagioli
broad_bean: fave
pea: piselli
chickpea: ceci
lentil: lenticchie
soy: soia
soy_sauce: salsa di soia
lupin: lupini
peanuts: arachidi
tree_nuts: frutta a guscio
almond: mandorle
hazelnut: nocciole
walnut: noci
cashew: anacardi
pistachio: pistacchi
pecan: noci pecan
brazil_nut: noci del Brasile
macadamia: noci macadamia
pine_nut: pinoli
chestnut: castagne o marroni
sesame: sesamo
sunflower_seed: semi di girasole
poppy_seed: semi di papavero
mustard: senape
chilli: peperoncino
black_pepper: pepe
coriander: coriandolo
parsley: prezzemolo
cinnamon: cannella
ginger: zenzero
salt: sale
sugar: zucchero
gluten: glutine
wheat: grano o frumento
barley: orzo
rye: segale
oats: avena
buckwheat: grano saraceno
maize: mais
rice: riso
bread: pane
yeast: lievito
meat: carne
pork: maiale
ham: prosciutto o speck
bacon: pancetta, guanciale o bacon
lard: strutto o lardo
beef: carne bovina
veal: vitello
lamb: agnello
chicken: pollo
duck: anatra
horse_meat: carne di cavallo
offal: frattaglie
gelatine: gelatina
fish: pesce
salmon: salmone
tuna: tonno
cod: merluzzo, baccalà o stoccafisso
mackerel: sgombro
anchovy: acciughe o alici
fish_roe: uova di pesce o bottarga
shellfish: crostacei o molluschi
prawn: gamberi, gamberetti o mazzancolle
crab: granchio
lobster: astice o aragosta
mussel: cozze
clam: vongole, arselle o telline
oyster: ostriche
squid: calamari o totani
octopus: polpo o moscardini
milk: latte
cheese: formaggio
butter: burro
cream: panna
yoghurt: yogurt
egg: uova
mayonnaise: maionese
honey: miele
chocolate: cioccolato
vinegar: aceto
sulphites: solfiti
msg: glutammato
still_water: acqua naturale
sparkling_water: acqua frizzante
coffee: caffè
tea: tè
herbal_tea: tisana
hot_chocolate: cioccolata calda
orange_juice: succo d’arancia
apple_juice: succo di mela
cola: cola
beer: birra
red_wine: vino rosso
white_wine: vino bianco
head: testa
face: viso
eye: occhio
ear: orecchio
nose: naso
mouth: bocca
lip: labbro
tongue: lingua
tooth: dente
throat: gola
neck: collo
shoulder: spalla
arm: braccio
elbow: gomito
wrist: polso
hand: mano
finger: dito
chest: petto
breast: seno
rib: costola
back: schiena
stomach: stomaco
hip: anca
leg: gamba
knee: ginocchio
ankle: caviglia
foot: piede
toe: dito del piede
skin: pelle
heart: cuore
lung: polmone
kidney: rene
liver: fegato
bladder: vescica
genitals: genitali
blood: sangue
headache: mal di testa
fever: febbre
cough: tosse
common_cold: raffreddore
flu: influenza
sore_throat: mal di gola
blocked_nose: naso chiuso
earache: mal d’orecchio
toothache: mal di denti
stomach_ache: mal di pancia
back_pain: mal di schiena
period_pain: dolori mestruali
nausea: nausea
vomiting: vomito
diarrhoea: diarrea
constipation: stitichezza
heartburn: bruciore di stomaco
dizziness: capogiri
rash: eruzione cutanea
itching: prurito
swelling: gonfiore
sunburn: scottatura solare
blister: vescica sulla pelle
insect_bite: puntura d’insetto
travel_sickness: mal di viaggio
insomnia: insonnia
cystitis: cistite
thrush: candidosi
type_1_diabetes: diabete di tipo uno
type_2_diabetes: diabete di tipo due
epilepsy: epilessia
asthma: asma
copd: broncopneumopatia cronica ostruttiva
sleep_apnoea: apnea notturna
pregnancy: gravidanza
breastfeeding: allattamento
pacemaker: pacemaker
high_blood_pressure: pressione alta
low_blood_pressure: pressione bassa
heart_disease: cardiopatia
atrial_fibrillation: fibrillazione atriale
previous_heart_attack: infarto pregresso
previous_stroke: ictus pregresso
thrombosis: trombosi
haemophilia: emofilia
anaemia: anemia
sickle_cell_disease: anemia falciforme
kidney_disease: malattia renale
liver_disease: malattia del fegato
hypothyroidism: ipotiroidismo
adrenal_insufficiency: insufficienza surrenalica
cancer: cancro
organ_transplant: trapianto d’organo
weakened_immune_system: immunodepressione
hiv: infezione da HIV
crohns_disease: morbo di Crohn
ulcerative_colitis: colite ulcerosa
stoma: stomia
arthritis: artrite o artrosi
migraine: emicrania
multiple_sclerosis: sclerosi multipla
parkinsons_disease: morbo di Parkinson
dementia: demenza
autism: autismo
depression: depressione
anxiety_disorder: disturbo d’ansia
deafness: sordità
visual_impairment: disabilità visiva
hay_fever: allergia al polline
insect_sting_allergy: allergia alle punture d’insetto
ibuprofen: ibuprofene
paracetamol: paracetamolo
aspirin: aspirina
naproxen: naprossene
diclofenac: diclofenac
metamizole: metamizolo
nsaids: antinfiammatori non steroidei
codeine: codeina
morphine: morfina
tramadol: tramadolo
opioids: oppioidi
antibiotics: antibiotici
penicillin: penicillina
amoxicillin: amoxicillina
cephalosporins: cefalosporine
sulfonamides: sulfamidici
antihistamines: antistaminici
cetirizine: cetirizina
loratadine: loratadina
adrenaline_auto_injector: autoiniettore di adrenalina
salbutamol: salbutamolo
steroid_inhaler: cortisonico per inalazione
prednisolone: prednisolone
hydrocortisone: idrocortisone
insulin: insulina
metformin: metformina
glucagon: glucagone
semaglutide: semaglutide
anticoagulants: anticoagulanti
warfarin: warfarin
apixaban: apixaban
rivaroxaban: rivaroxaban
clopidogrel: clopidogrel
beta_blockers: betabloccanti
ace_inhibitors: ACE-inibitori
amlodipine: amlodipina
diuretics: diuretici
statins: statine
glyceryl_trinitrate: nitroglicerina
levothyroxine: levotiroxina
omeprazole: omeprazolo
antacids: antiacidi
loperamide: loperamide
laxatives: lassativi
oral_rehydration_salts: sali reidratanti orali
antidepressants: antidepressivi
sertraline: sertralina
lithium: litio
levetiracetam: levetiracetam
lamotrigine: lamotrigina
valproate: valproato
methylphenidate: metilfenidato
immunosuppressants: immunosoppressori
contraceptive_pill: pillola anticoncezionale
local_anaesthetics: anestetici locali
general_anaesthetics: anestetici generali
latex: lattice
iodinated_contrast: mezzo di contrasto iodato
plasters: cerotti
bandage: benda
antiseptic: disinfettante
thermometer: termometro
nappies: pannolini
baby_wipes: salviette umidificate
baby_formula: latte artificiale
dummy: ciuccio
tampons: assorbenti interni
sanitary_towels: assorbenti
condoms: preservativi
pregnancy_test: test di gravidanza
sun_cream: crema solare
insect_repellent: repellente per insetti
toothbrush: spazzolino da denti
toothpaste: dentifricio
soap: sapone
shampoo: shampoo
deodorant: deodorante
razor: rasoio
tissues: fazzoletti di carta
toilet_paper: carta igienica
contact_lens_solution: liquido per lenti a contatto
eye_drops: collirio
earplugs: tappi per le orecchie
hand_sanitiser: igienizzante per le mani
face_mask: mascherina
t_shirt: maglietta
shirt: camicia
jumper: maglione
jacket: giacca
coat: cappotto
raincoat: impermeabile
trousers: pantaloni
jeans: jeans
shorts: pantaloncini
skirt: gonna
dress: vestito
underwear: biancheria intima
bra: reggiseno
socks: calzini
shoes: scarpe
trainers: scarpe da ginnastica
sandals: sandali
boots: stivali
swimsuit: costume da bagno
hat: cappello
scarf: sciarpa
gloves: guanti
belt: cintura
black: nero
white: bianco
grey: grigio
red: rosso
blue: blu
green: verde
yellow: giallo
orange_colour: arancione
pink: rosa
purple: viola
brown: marrone
beige: beige
passport: passaporto
identity_card: carta d’identità
driving_licence: patente
wallet: portafoglio
bank_card: carta di pagamento
cash: contanti
phone: telefono
charger: caricatore
power_bank: batteria portatile
plug_adapter: adattatore
laptop: computer portatile
tablet_computer: tablet
camera: macchina fotografica
headphones: cuffie
handbag: borsa
rucksack: zaino
suitcase: valigia
keys: chiavi
ticket: biglietto
glasses: occhiali
sunglasses: occhiali da sole
watch: orologio
ring: anello
umbrella: ombrello
pushchair: passeggino
wheelchair: sedia a rotelle
walking_stick: bastone
hearing_aid: apparecchio acustico
bicycle: bicicletta
car: auto
petrol: benzina
diesel: gasolio
engine: motore
engine_oil: olio motore
coolant: liquido di raffreddamento
car_battery: batteria dell’auto
tyre: pneumatico
spare_wheel: ruota di scorta
brakes: freni
clutch: frizione
gearbox: cambio
steering_wheel: volante
headlight: faro
indicator: freccia
windscreen: parabrezza
windscreen_wipers: tergicristalli
wing_mirror: specchietto laterale
bumper: paraurti
bonnet: cofano
car_boot: bagagliaio
seat_belt: cintura di sicurezza
number_plate: targa
snow_chains: catene da neve
door: porta
lock: serratura
window: finestra
light: luce
socket: presa di corrente
heating: riscaldamento
air_conditioning: aria condizionata
fan: ventilatore
shower: doccia
tap: rubinetto
sink: lavandino
toilet: gabinetto
fridge: frigorifero
cooker: fornelli
oven: forno
microwave: microonde
kettle: bollitore
dishwasher: lavastoviglie
washing_machine: lavatrice
iron: ferro da stiro
hairdryer: asciugacapelli
television: televisore
safe: cassaforte
towel: asciugamano
pillow: cuscino
blanket: coperta
bed_sheet: lenzuolo
rubbish_bin: pattumiera
cash_machine: bancomat
bank: banca
pharmacy: farmacia
hospital: ospedale
police_station: posto di polizia
post_office: ufficio postale
supermarket: supermercato
bakery: panetteria
market: mercato
railway_station: stazione ferroviaria
metro_station: stazione della metropolitana
bus_stop: fermata dell’autobus
taxi_rank: posteggio dei taxi
petrol_station: distributore di benzina
car_park: parcheggio
tourist_office: ufficio turistico
public_toilet: bagno pubblico
launderette: lavanderia a gettoni
hairdresser: parrucchiere
playground: parco giochi
beach: spiaggia
town_centre: centro
fruit: frutta
vegetables: verdure
ice_cream: gelato
pasta: pasta
biscuit: biscotti
crisps: patatine in busta
olive_oil: olio d’oliva
jam: marmellata
tofu: tofu
fish_stock: brodo di pesce
meat_stock: brodo di carne
ice_cubes: cubetti di ghiaccio
thumb: pollice
shortness_of_breath: fiato corto
palpitations: palpitazioni
nosebleed: sangue dal naso
conjunctivitis: congiuntivite
cough_syrup: sciroppo per la tosse
shower_gel: bagnoschiuma
after_sun: doposole
lip_balm: burro di cacao
tweezers: pinzette
comb: pettine
baby_bottle: biberon
laundry_detergent: detersivo per il bucato
incontinence_pads: assorbenti per incontinenza
contact_lenses: lenti a contatto
helmet: casco
ski_boots: scarponi da sci
car_key: chiave della macchina
water_bottle: borraccia
pen: penna
crutches: stampelle
skis: sci
tent: tenda da campeggio
gas_canister: bomboletta di gas
padlock: lucchetto
soft_toy: peluche
warning_light: spia
jump_leads: cavi per la batteria
lift: ascensore
remote_control: telecomando
corkscrew: cavatappi
coffee_machine: macchina del caffè
restaurant: ristorante
convenience_store: minimarket
swimming_pool: piscina
repair_garage: officina
bike_shop: negozio di biciclette
optician: ottico
sweetener: dolcificante
childrens_paracetamol: paracetamolo per bambini
childrens_ibuprofen: ibuprofene per bambini
glucose_test_strips: strisce per la glicemia
knee_support: ginocchiera
insulin_needles: aghi per penna da insulina
