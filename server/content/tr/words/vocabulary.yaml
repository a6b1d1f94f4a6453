apple: elma
pear: armut
peach: şeftali
apricot: kayısı
cherry: kiraz ve vişne
plum: erik
strawberry: çilek
raspberry: ahududu
grape: üzüm
orange: portakal
lemon: limon
grapefruit: greyfurt
citrus_fruit: narenciye
banana: muz
kiwi: kivi
mango: mango
pineapple: ananas
melon: kavun
watermelon: karpuz
fig: incir
raisin: kuru üzüm
coconut: Hindistan cevizi
avocado: avokado
tomato: domates
potato: patates
carrot: havuç
onion: soğan
garlic: sarımsak
leek: pırasa
sweet_pepper: tatlı biber
aubergine: patlıcan
courgette: kabak
cucumber: salatalık
lettuce: marul
spinach: ıspanak
cabbage: lahana
broccoli: brokoli
asparagus: kuşkonmaz
beetroot: pancar
pumpkin: bal kabağı
yam: yam kökü
celery: kereviz
mushroom: mantar
olive: zeytin
seaweed: deniz yosunu
pulses: baklagil
bean: fasulye ve barbunya
broad_bean: bakla
pea: bezelye
chickpea: nohut
lentil: mercimek
soy: soya
soy_sauce: soya sosu
lupin: acı bakla
peanuts: yer fıstığı
tree_nuts: sert kabuklu yemiş
almond: badem
hazelnut: fındık
walnut: ceviz
cashew: kaju
pistachio: Antep fıstığı
pecan: pekan cevizi
brazil_nut: Brezilya cevizi
macadamia: makademya fındığı
pine_nut: çam fıstığı
chestnut: kestane
sesame: susam
sunflower_seed: ay çekirdeği
poppy_seed: haşhaş tohumu ve ezmesi
mustard: hardal
chilli: acı biber
black_pepper: karabiber
coriander: kişniş
parsley: maydanoz
cinnamon: tarçın
ginger: zencefil
salt: tuz
sugar: şeker
gluten: gluten
wheat: buğday
barley: arpa
rye: çavdar
oats: yulaf
buckwheat: karabuğday
maize: mısır
rice: pirinç
bread: ekmek
yeast: maya
meat: kırmızı ve beyaz et
pork: domuz eti
ham: domuz jambonu
bacon: domuz pastırması
lard: domuz yağı
beef: dana ve sığır eti
veal: süt danası eti
lamb: kuzu ve koyun eti
chicken: tavuk
duck: ördek
horse_meat: at eti
offal: sakatat
gelatine: jelatin
fish: balık
salmon: somon
tuna: ton balığı ve orkinos
cod: morina
mackerel: uskumru ve kolyoz
anchovy: hamsi ve ançüez
fish_roe: balık yumurtası ve havyar
shellfish: kabuklu deniz ürünü ve yumuşakça
prawn: karides
crab: yengeç
lobster: ıstakoz
mussel: midye
clam: kum midyesi
oyster: istiridye
squid: kalamar
octopus: ahtapot
milk: süt
cheese: peynir
butter: tereyağı
cream: krema ve kaymak
yoghurt: yoğurt
egg: yumurta
mayonnaise: mayonez
honey: bal
chocolate: çikolata
vinegar: sirke
sulphites: sülfit
msg: monosodyum glutamat
still_water: su
sparkling_water: maden suyu
coffee: kahve
tea: çay
herbal_tea: bitki çayı
hot_chocolate: sıcak çikolata
orange_juice: portakal suyu
apple_juice: elma suyu
cola: kola
beer: bira
red_wine: kırmızı şarap
white_wine: beyaz şarap
head: baş
face: yüz
eye: göz
ear: kulak
nose: burun
mouth: ağız
lip: dudak
tongue: dil
tooth: diş
throat: boğaz
neck: boyun
shoulder: omuz
arm: kol
elbow: dirsek
wrist: el bileği
hand: el
finger: parmak
chest: göğüs
breast: meme
rib: kaburga
back: sırt
stomach: mide
hip: kalça
leg: bacak
knee: diz
ankle: ayak bileği
foot: ayak
toe: ayak parmağı
skin: cilt
heart: kalp
lung: akciğer
kidney: böbrek
liver: karaciğer
bladder: mesane
genitals: genital bölge
blood: kan
headache: baş ağrısı
fever: ateş
cough: öksürük
common_cold: soğuk algınlığı
flu: grip
sore_throat: boğaz ağrısı
blocked_nose: burun tıkanıklığı
earache: kulak ağrısı
toothache: diş ağrısı
stomach_ache: karın ağrısı
back_pain: sırt veya bel ağrısı
period_pain: regl ağrısı
nausea: mide bulantısı
vomiting: kusma
diarrhoea: ishal
constipation: kabızlık
heartburn: mide yanması
dizziness: baş dönmesi
rash: döküntü
itching: kaşıntı
swelling: şişlik
sunburn: güneş yanığı
blister: su toplaması
insect_bite: böcek ısırığı
travel_sickness: araç tutması
insomnia: uykusuzluk
cystitis: sistit
thrush: kandida enfeksiyonu
type_1_diabetes: tip bir diyabet
type_2_diabetes: tip iki diyabet
epilepsy: epilepsi
asthma: astım
copd:
  target: KOAH
  audioText: koah
sleep_apnoea: uyku apnesi
pregnancy: hamilelik
breastfeeding: emzirme
pacemaker: kalp pili
high_blood_pressure: yüksek tansiyon
low_blood_pressure: düşük tansiyon
heart_disease: kalp hastalığı
atrial_fibrillation: atriyal fibrilasyon
previous_heart_attack: kalp krizi öyküsü
previous_stroke: inme öyküsü
thrombosis: tromboz
haemophilia: hemofili
anaemia: kansızlık
sickle_cell_disease: orak hücreli anemi
kidney_disease: böbrek hastalığı
liver_disease: karaciğer hastalığı
hypothyroidism: hipotiroidi
adrenal_insufficiency: böbrek üstü bezi yetmezliği
cancer: kanser
organ_transplant: organ nakli
weakened_immune_system: bağışıklık sistemi zayıflığı
hiv:
  target: HIV
  audioText: haş i ve
crohns_disease: Crohn hastalığı
ulcerative_colitis: ülseratif kolit
stoma: stoma
arthritis: artrit
migraine: migren
multiple_sclerosis: multipl skleroz
parkinsons_disease: Parkinson hastalığı
dementia: demans
autism: otizm
depression: depresyon
anxiety_disorder: anksiyete bozukluğu
deafness: işitme engeli
visual_impairment: görme engeli
hay_fever: saman nezlesi
insect_sting_allergy: böcek sokması alerjisi
ibuprofen: ibuprofen
paracetamol: parasetamol
aspirin: aspirin
naproxen: naproksen
diclofenac: diklofenak
metamizole: metamizol
nsaids: nonsteroid antienflamatuvar ilaç
codeine: kodein
morphine: morfin
tramadol: tramadol
opioids: opioid
antibiotics: antibiyotik
penicillin: penisilin
amoxicillin: amoksisilin
cephalosporins: sefalosporin
sulfonamides: sülfonamid
antihistamines: antihistaminik
cetirizine: setirizin
loratadine: loratadin
adrenaline_auto_injector: adrenalin oto enjektörü
salbutamol: salbutamol
steroid_inhaler: kortizonlu inhaler
prednisolone: prednizolon
hydrocortisone: hidrokortizon
insulin: insülin
metformin: metformin
glucagon: glukagon
semaglutide: semaglutid
anticoagulants: kan sulandırıcı
warfarin: varfarin
apixaban: apiksaban
rivaroxaban: rivaroksaban
clopidogrel: klopidogrel
beta_blockers: beta bloker
ace_inhibitors:
  target: ACE inhibitörü
  audioText: a ce e inhibitörü
amlodipine: amlodipin
diuretics: idrar söktürücü
statins: statin
glyceryl_trinitrate: nitrogliserin
levothyroxine: levotiroksin
omeprazole: omeprazol
antacids: antiasit
loperamide: loperamid
laxatives: müshil
oral_rehydration_salts: oral rehidrasyon tuzu
antidepressants: antidepresan
sertraline: sertralin
lithium: lityum
levetiracetam: levetirasetam
lamotrigine: lamotrijin
valproate: valproat
methylphenidate: metilfenidat
immunosuppressants: bağışıklık baskılayıcı ilaç
contraceptive_pill: doğum kontrol hapı
local_anaesthetics: lokal anestezik
general_anaesthetics: genel anestezik
latex: lateks
iodinated_contrast: iyotlu kontrast madde
plasters: yara bandı
bandage: sargı bezi
antiseptic: antiseptik
thermometer: ateş ölçer
nappies: bebek bezi
baby_wipes: ıslak mendil
baby_formula: bebek maması
dummy: emzik
tampons: tampon
sanitary_towels: hijyenik ped
condoms: prezervatif
pregnancy_test: gebelik testi
sun_cream: güneş kremi
insect_repellent: sinek kovucu
toothbrush: diş fırçası
toothpaste: diş macunu
soap: sabun
shampoo: şampuan
deodorant: deodorant
razor: tıraş bıçağı
tissues: kâğıt mendil
toilet_paper: tuvalet kâğıdı
contact_lens_solution: lens solüsyonu
eye_drops: göz damlası
earplugs: kulak tıkacı
hand_sanitiser: el dezenfektanı
face_mask: maske
t_shirt: tişört
shirt: gömlek
jumper: kazak
jacket: ceket
coat: palto
raincoat: yağmurluk
trousers: pantolon
jeans: kot pantolon
shorts: şort
skirt: etek
dress: elbise
underwear: iç çamaşırı
bra: sütyen
socks: çorap
shoes: ayakkabı
trainers: spor ayakkabı
sandals: sandalet
boots: bot
swimsuit: mayo
hat: şapka
scarf: atkı
gloves: eldiven
belt: kemer
black: siyah
white: beyaz
grey: gri
red: kırmızı
blue: mavi
green: yeşil
yellow: sarı
orange_colour: turuncu
pink: pembe
purple: mor
brown: kahverengi
beige: bej
passport: pasaport
identity_card: kimlik kartı
driving_licence: ehliyet
wallet: cüzdan
bank_card: banka kartı
cash: nakit
phone: telefon
charger: şarj aleti
power_bank: taşınabilir şarj cihazı
plug_adapter: priz adaptörü
laptop: dizüstü bilgisayar
tablet_computer: tablet
camera: fotoğraf makinesi
headphones: kulaklık
handbag: el çantası
rucksack: sırt çantası
suitcase: bavul
keys: anahtar
ticket: bilet
glasses: gözlük
sunglasses: güneş gözlüğü
watch: kol saati
ring: yüzük
umbrella: şemsiye
pushchair: bebek arabası
wheelchair: tekerlekli sandalye
walking_stick: baston
hearing_aid: işitme cihazı
bicycle: bisiklet
car: araba
petrol: benzin
diesel: motorin
engine: motor
engine_oil: motor yağı
coolant: soğutma sıvısı
car_battery: akü
tyre: lastik
spare_wheel: stepne
brakes: fren
clutch: debriyaj
gearbox: şanzıman
steering_wheel: direksiyon
headlight: far
indicator: sinyal
windscreen: ön cam
windscreen_wipers: silecek
wing_mirror: yan ayna
bumper: tampon
bonnet: kaput
car_boot: bagaj
seat_belt: emniyet kemeri
number_plate: plaka
snow_chains: kar zinciri
door: kapı
lock: kilit
window: pencere
light: lamba
socket: priz
heating: kalorifer
air_conditioning: klima
fan: vantilatör
shower: duş
tap: musluk
sink: lavabo
toilet: tuvalet
fridge: buzdolabı
cooker: ocak
oven: fırın
microwave: mikrodalga
kettle: su ısıtıcısı
dishwasher: bulaşık makinesi
washing_machine: çamaşır makinesi
iron: ütü
hairdryer: saç kurutma makinesi
television: televizyon
safe: kasa
towel: havlu
pillow: yastık
blanket: battaniye
bed_sheet: çarşaf
rubbish_bin: çöp kutusu
cash_machine: bankamatik
bank: banka
pharmacy: eczane
hospital: hastane
police_station: karakol
post_office: postane
supermarket: market
bakery: fırın
market: pazar
railway_station: tren istasyonu
metro_station: metro istasyonu
bus_stop: otobüs durağı
taxi_rank: taksi durağı
petrol_station: benzin istasyonu
car_park: otopark
tourist_office: turizm danışma bürosu
public_toilet: umumi tuvalet
launderette: çamaşırhane
hairdresser: kuaför
playground: çocuk parkı
beach: plaj
town_centre: şehir merkezi
fruit: meyve
vegetables: sebze
ice_cream: dondurma
pasta: makarna
biscuit: bisküvi
crisps: cips
olive_oil: zeytinyağı
jam: reçel
tofu: tofu
fish_stock: balık suyu
meat_stock: et suyu
ice_cubes: buz
thumb: başparmak
shortness_of_breath: nefes darlığı
palpitations: çarpıntı
nosebleed: burun kanaması
conjunctivitis: konjonktivit
cough_syrup: öksürük şurubu
shower_gel: duş jeli
after_sun: güneş sonrası losyonu
lip_balm: dudak nemlendiricisi
tweezers: cımbız
comb: tarak
baby_bottle: biberon
laundry_detergent: çamaşır deterjanı
incontinence_pads: mesane pedi
contact_lenses: kontakt lens
helmet: kask
ski_boots: kayak botu
car_key: araba anahtarı
water_bottle: matara
pen: tükenmez kalem
crutches: koltuk değneği
skis: kayak takımı
tent: çadır
gas_canister: gaz kartuşu
padlock: asma kilit
soft_toy: peluş oyuncak
warning_light: ikaz lambası
jump_leads: akü takviye kablosu
lift: asansör
remote_control: kumanda
corkscrew: tirbuşon
coffee_machine: kahve makinesi
restaurant: restoran
convenience_store: bakkal
swimming_pool: yüzme havuzu
repair_garage: oto tamircisi
bike_shop: bisikletçi
optician: gözlükçü
sweetener: yapay tatlandırıcı
childrens_paracetamol: çocuklar için parasetamol
childrens_ibuprofen: çocuklar için ibuprofen
glucose_test_strips: kan şekeri ölçüm çubuğu
knee_support: dizlik
insulin_needles: insülin kalemi iğnesi
