apple: jablka
pear: hrušky
peach: broskve
apricot: meruňky
cherry: třešně a višně
plum: švestky a slívy
strawberry: jahody
raspberry: maliny
grape: hroznové víno
orange: pomeranče
lemon: citron
grapefruit: grapefruit
citrus_fruit: citrusy
banana: banány
kiwi: kiwi
mango: mango
pineapple: ananas
melon: cukrový meloun
watermelon: vodní meloun
fig: fíky
raisin: rozinky
coconut: kokos
avocado: avokádo
tomato: rajčata
potato: brambory
carrot: mrkev
onion: cibule
garlic: česnek
leek: pórek
sweet_pepper: papriky
aubergine: lilek
courgette: cuketa
cucumber: okurka
lettuce: listový salát
spinach: špenát
cabbage: zelí a kapusta
broccoli: brokolice
asparagus: chřest
beetroot: červená řepa
pumpkin: dýně
yam: jamy
celery: celer
mushroom: houby včetně žampionů
olive: olivy
seaweed: mořské řasy
pulses: luštěniny
bean: fazole a fazolky
broad_bean: boby
pea: hrách a hrášek
chickpea: cizrna
lentil: čočka
soy: sója
soy_sauce: sójová omáčka
lupin: vlčí bob neboli lupina
peanuts: arašídy
tree_nuts: ořechy
almond: mandle
hazelnut: lískové ořechy
walnut: vlašské ořechy
cashew: kešu
pistachio: pistácie
pecan: pekanové ořechy
brazil_nut: para ořechy
macadamia: makadamové ořechy
pine_nut: piniové oříšky
chestnut: jedlé kaštany
sesame: sezam
sunflower_seed: slunečnicová semínka
poppy_seed: mák
mustard: hořčice
chilli: chilli
black_pepper: černý pepř
coriander: koriandr
parsley: petržel
cinnamon: skořice
ginger: zázvor
salt: sůl
sugar: cukr
gluten: lepek
wheat: pšenice
barley: ječmen
rye: žito
oats: oves
buckwheat: pohanka
maize: kukuřice
rice: rýže
bread: chléb a pečivo
yeast: droždí a kvasnice
meat: maso
pork: vepřové maso
ham: šunka
bacon: slanina a špek
lard: sádlo
beef: hovězí maso
veal: telecí maso
lamb: jehněčí a skopové maso
chicken: kuřecí maso
duck: kachní maso
horse_meat: koňské maso
offal: vnitřnosti
gelatine: želatina
fish: ryby
salmon: losos
tuna: tuňák
cod: treska
mackerel: makrela
anchovy: ančovičky a sardele
fish_roe: jikry a kaviár
shellfish: korýši a měkkýši
prawn: krevety
crab: krab
lobster: humr
mussel: slávky
clam: mušle
oyster: ústřice
squid: kalamáry a olihně
octopus: chobotnice
milk: mléko
cheese: sýr
butter: máslo
cream: smetana a šlehačka
yoghurt: jogurt
egg: vejce
mayonnaise: majonéza
honey: med
chocolate: čokoláda
vinegar: ocet
sulphites: siřičitany
msg: glutaman sodný
still_water: neperlivá voda
sparkling_water: perlivá voda
coffee: káva
tea: čaj
herbal_tea: bylinkový čaj
hot_chocolate: horká čokoláda
orange_juice: pomerančový džus
apple_juice: jablečný džus
cola: kola
beer: pivo
red_wine: červené víno
white_wine: bílé víno
head: hlava
face: obličej
eye: oko
ear: ucho
nose: nos
mouth: ústa
lip: ret
tongue: jazyk
tooth: zub
throat: hrdlo
neck: krk
shoulder: rameno
arm: paže
elbow: loket
wrist: zápěstí
hand: ruka
finger: prst na ruce
chest: hrudník
breast: prs
rib: žebro
back: záda
stomach: břicho
hip: kyčel
leg: noha
knee: koleno
ankle: kotník
foot: chodidlo
toe: prst na noze
skin: kůže
heart: srdce
lung: plíce
kidney: ledvina
liver: játra
bladder: močový měchýř
genitals: genitálie
blood: krev
headache: bolest hlavy
fever: horečka
cough: kašel
common_cold: nachlazení
flu: chřipka
sore_throat: bolest v krku
blocked_nose: ucpaný nos
earache: bolest ucha
toothache: bolest zubu
stomach_ache: bolest břicha
back_pain: bolest zad
period_pain: menstruační bolesti
nausea: nevolnost
vomiting: zvracení
diarrhoea: průjem
constipation: zácpa
heartburn: pálení žáhy
dizziness: závratě
rash: vyrážka
itching: svědění
swelling: otok
sunburn: spálení od slunce
blister: puchýř
insect_bite: štípnutí hmyzem
travel_sickness: cestovní nevolnost
insomnia: nespavost
cystitis: zánět močového měchýře
thrush: kvasinková infekce
type_1_diabetes: cukrovka prvního typu
type_2_diabetes: cukrovka druhého typu
epilepsy: epilepsie
asthma: astma
copd: chronická obstrukční plicní nemoc
sleep_apnoea: spánková apnoe
pregnancy: těhotenství
breastfeeding: kojení
pacemaker: kardiostimulátor
high_blood_pressure: vysoký krevní tlak
low_blood_pressure: nízký krevní tlak
heart_disease: onemocnění srdce
atrial_fibrillation: fibrilace síní
previous_heart_attack: prodělaný infarkt
previous_stroke: prodělaná mozková mrtvice
thrombosis: trombóza
haemophilia: hemofilie
anaemia: chudokrevnost
sickle_cell_disease: srpkovitá anémie
kidney_disease: onemocnění ledvin
liver_disease: onemocnění jater
hypothyroidism: snížená funkce štítné žlázy
adrenal_insufficiency: nedostatečnost nadledvin
cancer: rakovina
organ_transplant: transplantovaný orgán
weakened_immune_system: oslabená imunita
hiv: HIV
crohns_disease: Crohnova choroba
ulcerative_colitis: ulcerózní kolitida
stoma: stomie
arthritis: artritida
migraine: migréna
multiple_sclerosis: roztroušená skleróza
parkinsons_disease: Parkinsonova nemoc
dementia: demence
autism: autismus
depression: deprese
anxiety_disorder: úzkostná porucha
deafness: hluchota
visual_impairment: zrakové postižení
hay_fever: senná rýma
insect_sting_allergy: alergie na bodnutí hmyzem
ibuprofen: ibuprofen
paracetamol: paracetamol
aspirin: aspirin
naproxen: naproxen
diclofenac: diklofenak
metamizole: metamizol
nsaids: nesteroidní antirevmatika
codeine: kodein
morphine: morfin
tramadol: tramadol
opioids: opioidy
antibiotics: antibiotika
penicillin: penicilin
amoxicillin: amoxicilin
cephalosporins: cefalosporiny
sulfonamides: sulfonamidy
antihistamines: antihistaminika
cetirizine: cetirizin
loratadine: loratadin
adrenaline_auto_injector: adrenalinové pero
salbutamol: salbutamol
steroid_inhaler: inhalační kortikoidy
prednisolone: prednisolon
hydrocortisone: hydrokortison
insulin: inzulin
metformin: metformin
glucagon: glukagon
semaglutide: semaglutid
anticoagulants: léky na ředění krve
warfarin: warfarin
apixaban: apixaban
rivaroxaban: rivaroxaban
clopidogrel: klopidogrel
beta_blockers: betablokátory
ace_inhibitors: inhibitory ACE
amlodipine: amlodipin
diuretics: diuretika
statins: statiny
glyceryl_trinitrate: nitroglycerin
levothyroxine: levothyroxin
omeprazole: omeprazol
antacids: antacida
loperamide: loperamid
laxatives: projímadla
oral_rehydration_salts: rehydratační roztok
antidepressants: antidepresiva
sertraline: sertralin
lithium: lithium
levetiracetam: levetiracetam
lamotrigine: lamotrigin
valproate: valproát
methylphenidate: methylfenidát
immunosuppressants: imunosupresiva
contraceptive_pill: antikoncepční pilulky
local_anaesthetics: lokální anestetika
general_anaesthetics: celková anestetika
latex: latex
iodinated_contrast: jodová kontrastní látka
plasters: náplasti
bandage: obvaz
antiseptic: dezinfekce na rány
thermometer: teploměr
nappies: plenky
baby_wipes: vlhčené ubrousky
baby_formula: kojenecké mléko
dummy: dudlík
tampons: tampony
sanitary_towels: vložky
condoms: kondomy
pregnancy_test: těhotenský test
sun_cream: opalovací krém
insect_repellent: repelent
toothbrush: zubní kartáček
toothpaste: zubní pasta
soap: mýdlo
shampoo: šampon
deodorant: deodorant
razor: holicí strojek
tissues: papírové kapesníky
toilet_paper: toaletní papír
contact_lens_solution: roztok na kontaktní čočky
eye_drops: oční kapky
earplugs: špunty do uší
hand_sanitiser: dezinfekce na ruce
face_mask: rouška
t_shirt: tričko
shirt: košile
jumper: svetr
jacket: bunda
coat: kabát
raincoat: pláštěnka
trousers: kalhoty
jeans: džíny
shorts: kraťasy
skirt: sukně
dress: šaty
underwear: spodní prádlo
bra: podprsenka
socks: ponožky
shoes: boty
trainers: tenisky
sandals: sandály
boots: vysoké boty
swimsuit: plavky
hat: čepice
scarf: šála
gloves: rukavice
belt: pásek
black: černá
white: bílá
grey: šedá
red: červená
blue: modrá
green: zelená
yellow: žlutá
orange_colour: oranžová
pink: růžová
purple: fialová
brown: hnědá
beige: béžová
passport: pas
identity_card: občanský průkaz
driving_licence: řidičský průkaz
wallet: peněženka
bank_card: platební karta
cash: hotovost
phone: telefon
charger: nabíječka
power_bank: powerbanka
plug_adapter: adaptér do zásuvky
laptop: notebook
tablet_computer: tablet
camera: fotoaparát
headphones: sluchátka
handbag: kabelka
rucksack: batoh
suitcase: kufr
keys: klíče
ticket: jízdenka
glasses: brýle
sunglasses: sluneční brýle
watch: hodinky
ring: prsten
umbrella: deštník
pushchair: kočárek
wheelchair: invalidní vozík
walking_stick: hůl
hearing_aid: naslouchátko
bicycle: kolo
car: auto
petrol: benzin
diesel: nafta
engine: motor
engine_oil: motorový olej
coolant: chladicí kapalina
car_battery: autobaterie
tyre: pneumatika
spare_wheel: rezervní kolo
brakes: brzdy
clutch: spojka
gearbox: převodovka
steering_wheel: volant
headlight: světlomet
indicator: blinkr
windscreen: čelní sklo
windscreen_wipers: stěrače
wing_mirror: zpětné zrcátko
bumper: nárazník
bonnet: kapota
car_boot: kufr auta
seat_belt: bezpečnostní pás
number_plate: poznávací značka
snow_chains: sněhové řetězy
door: dveře
lock: zámek
window: okno
light: světlo
socket: zásuvka
heating: topení
air_conditioning: klimatizace
fan: větrák
shower: sprcha
tap: kohoutek
sink: umyvadlo
toilet: záchod
fridge: lednice
cooker: sporák
oven: trouba
microwave: mikrovlnka
kettle: rychlovarná konvice
dishwasher: myčka
washing_machine: pračka
iron: žehlička
hairdryer: fén
television: televize
safe: trezor
towel: ručník
pillow: polštář
blanket: deka
bed_sheet: prostěradlo
rubbish_bin: odpadkový koš
cash_machine: bankomat
bank: banka
pharmacy: lékárna
hospital: nemocnice
police_station: policejní stanice
post_office: pošta
supermarket: supermarket
bakery: pekárna
market: trh
railway_station: nádraží
metro_station: stanice metra
bus_stop: autobusová zastávka
taxi_rank: stanoviště taxi
petrol_station: benzinka
car_park: parkoviště
tourist_office: informační centrum
public_toilet: veřejný záchod
launderette: samoobslužná prádelna
hairdresser: kadeřnictví
playground: dětské hřiště
beach: pláž
town_centre: centrum města
fruit: ovoce
vegetables: zelenina
ice_cream: zmrzlina
pasta: těstoviny
biscuit: sušenky
crisps: brambůrky
olive_oil: olivový olej
jam: džem
tofu: tofu
fish_stock: rybí vývar
meat_stock: masový vývar
ice_cubes: kostky ledu
thumb: palec na ruce
shortness_of_breath: dušnost
palpitations: bušení srdce
nosebleed: krvácení z nosu
conjunctivitis: zánět spojivek
cough_syrup: sirup proti kašli
shower_gel: sprchový gel
after_sun: mléko po opalování
lip_balm: balzám na rty
tweezers: pinzeta
comb: hřeben
baby_bottle: kojenecká láhev
laundry_detergent: prací prostředek
incontinence_pads: inkontinenční vložky
contact_lenses: kontaktní čočky
helmet: helma
ski_boots: lyžařské boty
car_key: klíč od auta
water_bottle: láhev na vodu
pen: propiska
crutches: berle
skis: lyže
tent: stan
gas_canister: plynová kartuše
padlock: visací zámek
soft_toy: plyšák
warning_light: kontrolka
jump_leads: startovací kabely
lift: výtah
remote_control: dálkový ovladač
corkscrew: vývrtka
coffee_machine: kávovar
restaurant: restaurace
convenience_store: večerka
swimming_pool: bazén
repair_garage: autoservis
bike_shop: prodejna kol
optician: oční optika
sweetener: umělé sladidlo
childrens_paracetamol: paracetamol pro děti
childrens_ibuprofen: ibuprofen pro děti
glucose_test_strips: testovací proužky do glukometru
knee_support: bandáž na koleno
insulin_needles: jehly do inzulinového pera
