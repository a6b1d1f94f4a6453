apple: appels
pear: peren
peach: perziken
apricot: abrikozen
cherry: kersen
plum: pruimen
strawberry: aardbeien
raspberry: frambozen
grape: druiven
orange: sinaasappels
lemon: citroen
grapefruit: grapefruit
citrus_fruit: citrusvruchten
banana: bananen
kiwi: kiwi
mango: mango
pineapple: ananas
melon: meloen
watermelon: watermeloen
fig: vijgen
raisin: rozijnen of krenten
coconut: kokos
avocado: avocado
tomato: tomaten
potato: aardappelen
carrot: wortels
onion: ui
garlic: knoflook
leek: prei
sweet_pepper: paprika
aubergine: aubergine
courgette: courgette
cucumber: komkommer
lettuce: sla
spinach: spinazie
cabbage: kool
broccoli: broccoli
asparagus: asperges
beetroot: rode biet
pumpkin: pompoen
yam: yamwortel
celery: selderij
mushroom: champignons of andere paddenstoelen
olive: olijven
seaweed: zeewier
pulses: peulvruchten
bean: bonen
broad_bean: tuinbonen of veldbonen
pea: erwten
chickpea: kikkererwten
lentil: linzen
soy: soja
soy_sauce: sojasaus of ketjap
lupin: lupine
peanuts: pinda’s
tree_nuts: noten
almond: amandelen
hazelnut: hazelnoten
walnut: walnoten
cashew: cashewnoten
pistachio: pistachenoten
pecan: pecannoten
brazil_nut: paranoten
macadamia: macadamianoten
pine_nut: pijnboompitten
chestnut: kastanjes
sesame: sesam
sunflower_seed: zonnebloempitten
poppy_seed: maanzaad
mustard: mosterd
chilli: chilipeper of sambal
black_pepper: zwarte peper
coriander: koriander
parsley: peterselie
cinnamon: kaneel
ginger: gember
salt: zout
sugar: suiker
gluten: gluten
wheat: tarwe
barley: gerst
rye: rogge
oats: haver
buckwheat: boekweit
maize: mais
rice: rijst
bread: brood
yeast: gist
meat: vlees
pork: varkensvlees
ham: ham
bacon: spek of bacon
lard: reuzel of varkensvet
beef: rundvlees
veal: kalfsvlees
lamb: lamsvlees of schapenvlees
chicken: kip
duck: eend
horse_meat: paardenvlees
offal: orgaanvlees
gelatine: gelatine
fish: vis
salmon: zalm
tuna: tonijn
cod: kabeljauw, stokvis of bakkeljauw
mackerel: makreel
anchovy: ansjovis
fish_roe: viskuit of kaviaar
shellfish: schaaldieren of weekdieren
prawn: garnalen, gamba’s of scampi
crab: krab
lobster: kreeft
mussel: mosselen
clam: venusschelpen of vergelijkbare schelpdieren
oyster: oesters
squid: inktvis
octopus: octopus
milk: melk
cheese: kaas
butter: boter
cream: room
yoghurt: yoghurt
egg: eieren
mayonnaise: mayonaise
honey: honing
chocolate: chocolade
vinegar: azijn
sulphites: sulfiet
msg: mononatriumglutamaat of ve-tsin
still_water: plat water
sparkling_water: bruiswater
coffee: koffie
tea: thee
herbal_tea: kruidenthee
hot_chocolate: warme chocolademelk
orange_juice: sinaasappelsap
apple_juice: appelsap
cola: cola
beer: bier
red_wine: rode wijn
white_wine: witte wijn
head: hoofd
face: gezicht
eye: oog
ear: oor
nose: neus
mouth: mond
lip: lip
tongue: tong
tooth: tand
throat: keel
neck: nek
shoulder: schouder
arm: arm
elbow: elleboog
wrist: pols
hand: hand
finger: vinger
chest: borstkas
breast: borst
rib: rib
back: rug
stomach: buik
hip: heup
leg: been
knee: knie
ankle: enkel
foot: voet
toe: teen
skin: huid
heart: hart
lung: long
kidney: nier
liver: lever
bladder: blaas
genitals: geslachtsdelen
blood: bloed
headache: hoofdpijn
fever: koorts
cough: hoest
common_cold: verkoudheid
flu: griep
sore_throat: keelpijn
blocked_nose: verstopte neus
earache: oorpijn
toothache: kiespijn
stomach_ache: buikpijn
back_pain: rugpijn
period_pain: menstruatiepijn
nausea: misselijkheid
vomiting: overgeven
diarrhoea: diarree
constipation: verstopping
heartburn: brandend maagzuur
dizziness: duizeligheid
rash: huiduitslag
itching: jeuk
swelling: zwelling
sunburn: verbranding door de zon
blister: blaar
insect_bite: insectenbeet
travel_sickness: reisziekte
insomnia: slapeloosheid
cystitis: blaasontsteking
thrush: candida-infectie
type_1_diabetes: diabetes type één
type_2_diabetes: diabetes type twee
epilepsy: epilepsie
asthma: astma
copd: COPD
sleep_apnoea: slaapapneu
pregnancy: zwangerschap
breastfeeding: borstvoeding
pacemaker: pacemaker
high_blood_pressure: hoge bloeddruk
low_blood_pressure: lage bloeddruk
heart_disease: hartaandoening
atrial_fibrillation: boezemfibrilleren
previous_heart_attack: eerder hartinfarct
previous_stroke: eerdere beroerte
thrombosis: trombose
haemophilia: hemofilie
anaemia: bloedarmoede
sickle_cell_disease: sikkelcelziekte
kidney_disease: nierziekte
liver_disease: leverziekte
hypothyroidism: trage schildklier
adrenal_insufficiency: bijnierinsufficiëntie
cancer: kanker
organ_transplant: orgaantransplantatie
weakened_immune_system: verzwakt afweersysteem
hiv: hiv
crohns_disease: ziekte van Crohn
ulcerative_colitis: colitis ulcerosa
stoma: stoma
arthritis: artritis
migraine: migraine
multiple_sclerosis: multiple sclerose
parkinsons_disease: ziekte van Parkinson
dementia: dementie
autism: autisme
depression: depressie
anxiety_disorder: angststoornis
deafness: doofheid
visual_impairment: visuele beperking
hay_fever: hooikoorts
insect_sting_allergy: allergie voor insectensteken
ibuprofen: ibuprofen
paracetamol: paracetamol
aspirin: aspirine
naproxen: naproxen
diclofenac: diclofenac
metamizole: metamizol
nsaids: NSAID’s
codeine: codeïne
morphine: morfine
tramadol: tramadol
opioids: opioïden
antibiotics: antibiotica
penicillin: penicilline
amoxicillin: amoxicilline
cephalosporins: cefalosporinen
sulfonamides: sulfonamiden
antihistamines: antihistaminica
cetirizine: cetirizine
loratadine: loratadine
adrenaline_auto_injector: adrenalinepen
salbutamol: salbutamol
steroid_inhaler: inhalator met corticosteroïden
prednisolone: prednisolon
hydrocortisone: hydrocortison
insulin: insuline
metformin: metformine
glucagon: glucagon
semaglutide: semaglutide
anticoagulants: bloedverdunners
warfarin: warfarine
apixaban: apixaban
rivaroxaban: rivaroxaban
clopidogrel: clopidogrel
beta_blockers: bètablokkers
ace_inhibitors: ACE-remmers
amlodipine: amlodipine
diuretics: plastabletten
statins: statines
glyceryl_trinitrate: nitroglycerine
levothyroxine: levothyroxine
omeprazole: omeprazol
antacids: maagzuurbinders
loperamide: loperamide
laxatives: laxeermiddelen
oral_rehydration_salts: orale rehydratiezouten
antidepressants: antidepressiva
sertraline: sertraline
lithium: lithium
levetiracetam: levetiracetam
lamotrigine: lamotrigine
valproate: valproïnezuur
methylphenidate: methylfenidaat
immunosuppressants: immunosuppressiva
contraceptive_pill: anticonceptiepil
local_anaesthetics: middelen voor plaatselijke verdoving
general_anaesthetics: narcosemiddelen
latex: latex
iodinated_contrast: jodiumhoudend contrastmiddel
plasters: pleisters
bandage: verband
antiseptic: ontsmettingsmiddel
thermometer: thermometer
nappies: luiers
baby_wipes: billendoekjes
baby_formula: flesvoeding
dummy: fopspeen
tampons: tampons
sanitary_towels: maandverband
condoms: condooms
pregnancy_test: zwangerschapstest
sun_cream: zonnebrandcrème
insect_repellent: muggenspray
toothbrush: tandenborstel
toothpaste: tandpasta
soap: zeep
shampoo: shampoo
deodorant: deodorant
razor: scheermes
tissues: papieren zakdoekjes
toilet_paper: toiletpapier
contact_lens_solution: lenzenvloeistof
eye_drops: oogdruppels
earplugs: oordopjes
hand_sanitiser: handgel
face_mask: mondkapje
t_shirt: T-shirt
shirt: overhemd
jumper: trui
jacket: jasje
coat: jas
raincoat: regenjas
trousers: broek
jeans: spijkerbroek
shorts: korte broek
skirt: rok
dress: jurk
underwear: ondergoed
bra: beha
socks: sokken
shoes: schoenen
trainers: sportschoenen
sandals: sandalen
boots: laarzen
swimsuit: badpak
hat: hoed
scarf: sjaal
gloves: handschoenen
belt: riem
black: zwart
white: wit
grey: grijs
red: rood
blue: blauw
green: groen
yellow: geel
orange_colour: oranje
pink: roze
purple: paars
brown: bruin
beige: beige
passport: paspoort
identity_card: identiteitskaart
driving_licence: rijbewijs
wallet: portemonnee
bank_card: bankpas
cash: contant geld
phone: telefoon
charger: oplader
power_bank: powerbank
plug_adapter: reisstekker
laptop: laptop
tablet_computer: tablet
camera: camera
headphones: koptelefoon
handbag: handtas
rucksack: rugzak
suitcase: koffer
keys: sleutels
ticket: kaartje
glasses: bril
sunglasses: zonnebril
watch: horloge
ring: ring
umbrella: paraplu
pushchair: buggy
wheelchair: rolstoel
walking_stick: wandelstok
hearing_aid: hoortoestel
bicycle: fiets
car: auto
petrol: benzine
diesel: diesel
engine: motor
engine_oil: motorolie
coolant: koelvloeistof
car_battery: accu
tyre: band
spare_wheel: reservewiel
brakes: remmen
clutch: koppeling
gearbox: versnellingsbak
steering_wheel: stuur
headlight: koplamp
indicator: richtingaanwijzer
windscreen: voorruit
windscreen_wipers: ruitenwissers
wing_mirror: buitenspiegel
bumper: bumper
bonnet: motorkap
car_boot: kofferbak
seat_belt: veiligheidsgordel
number_plate: nummerplaat
snow_chains: sneeuwkettingen
door: deur
lock: slot
window: raam
light: licht
socket: stopcontact
heating: verwarming
air_conditioning: airco
fan: ventilator
shower: douche
tap: kraan
sink: wastafel
toilet: toilet
fridge: koelkast
cooker: fornuis
oven: oven
microwave: magnetron
kettle: waterkoker
dishwasher: vaatwasser
washing_machine: wasmachine
iron: strijkijzer
hairdryer: föhn
television: televisie
safe: kluis
towel: handdoek
pillow: kussen
blanket: deken
bed_sheet: laken
rubbish_bin: vuilnisbak
cash_machine: geldautomaat
bank: bank
pharmacy: apotheek
hospital: ziekenhuis
police_station: politiebureau
post_office: postkantoor
supermarket: supermarkt
bakery: bakkerij
market: markt
railway_station: station
metro_station: metrostation
bus_stop: bushalte
taxi_rank: taxistandplaats
petrol_station: tankstation
car_park: parkeerplaats
tourist_office: toeristenbureau
public_toilet: openbaar toilet
launderette: wasserette
hairdresser: kapper
playground: speeltuin
beach: strand
town_centre: centrum
fruit: fruit
vegetables: groente
ice_cream: roomijs
pasta: pasta
biscuit: koekjes
crisps: chips
olive_oil: olijfolie
jam: jam
tofu: tofu
fish_stock: bouillon of fond van vis
meat_stock: bouillon of fond van vlees of gevogelte
ice_cubes: ijsblokjes
thumb: duim
shortness_of_breath: kortademigheid
palpitations: hartkloppingen
nosebleed: bloedneus
conjunctivitis: bindvliesontsteking
cough_syrup: hoestsiroop
shower_gel: douchegel
after_sun: aftersun
lip_balm: lippenbalsem
tweezers: pincet
comb: kam
baby_bottle: zuigfles
laundry_detergent: wasmiddel
incontinence_pads: incontinentieverband
contact_lenses: contactlenzen
helmet: helm
ski_boots: skischoenen
car_key: autosleutel
water_bottle: waterfles
pen: pen
crutches: krukken
skis: ski’s
tent: tent
gas_canister: gasblikje
padlock: hangslot
soft_toy: knuffel
warning_light: waarschuwingslampje
jump_leads: startkabels
lift: lift
remote_control: afstandsbediening
corkscrew: kurkentrekker
coffee_machine: koffiezetapparaat
restaurant: restaurant
convenience_store: buurtwinkel
swimming_pool: zwembad
repair_garage: autogarage
bike_shop: fietsenwinkel
optician: opticien
sweetener: kunstmatige zoetstof
childrens_paracetamol: paracetamol voor kinderen
childrens_ibuprofen: ibuprofen voor kinderen
glucose_test_strips: teststrips voor bloedsuiker
knee_support: kniebrace
insulin_needles: naalden voor een insulinepen
