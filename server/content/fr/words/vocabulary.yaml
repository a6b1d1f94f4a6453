apple:
  target: pommes
  pronunciation: pom
pear:
  target: poires
  pronunciation: pwahr
peach:
  target: pêches
  pronunciation: pehsh
apricot:
  target: abricots
  pronunciation: ah-bree-koh
cherry:
  target: cerises
  pronunciation: suh-reez
plum:
  target: prunes et pruneaux
  pronunciation: prewn ay prew-noh
strawberry:
  target: fraises
  pronunciation: frehz
raspberry:
  target: framboises
  pronunciation: frahn-bwahz
grape:
  target: raisin
  pronunciation: reh-zan
orange:
  target: oranges
  pronunciation: oh-rahnzh
lemon:
  target: citron
  pronunciation: see-trohn
grapefruit:
  target: pamplemousse
  pronunciation: pahn-pluh-moos
citrus_fruit:
  target: agrumes
  pronunciation: ah-grewm
banana:
  target: bananes
  pronunciation: bah-nahnn
kiwi:
  target: kiwi
  pronunciation: kee-wee
mango:
  target: mangue
  pronunciation: mahng
pineapple:
  target: ananas
  pronunciation: ah-nah-nahs
melon:
  target: melon
  pronunciation: muh-lohn
watermelon:
  target: pastèque
  pronunciation: pahs-tehk
fig:
  target: figues
  pronunciation: feeg
raisin:
  target: raisins secs
  pronunciation: reh-zan sehk
coconut:
  target: noix de coco
  pronunciation: nwah duh koh-koh
avocado:
  target: avocat
  pronunciation: ah-voh-kah
tomato:
  target: tomates
  pronunciation: toh-maht
potato:
  target: pommes de terre
  pronunciation: pom duh tehr
carrot:
  target: carottes
  pronunciation: kah-rot
onion:
  target: oignon
  pronunciation: oh-nyohn
garlic:
  target: ail
  pronunciation: ahy
leek:
  target: poireaux
  pronunciation: pwah-roh
sweet_pepper:
  target: poivrons
  pronunciation: pwah-vrohn
aubergine:
  target: aubergine
  pronunciation: oh-behr-zheen
courgette:
  target: courgette
  pronunciation: koor-zheht
cucumber:
  target: concombre
  pronunciation: kohn-kohnbr
lettuce:
  target: laitue
  pronunciation: leh-tew
spinach:
  target: épinards
  pronunciation: ay-pee-nahr
cabbage:
  target: chou
  pronunciation: shoo
broccoli:
  target: brocoli
  pronunciation: broh-koh-lee
asparagus:
  target: asperges
  pronunciation: ahs-pehrzh
beetroot:
  target: betterave
  pronunciation: beht-rahv
pumpkin:
  target: potiron et autres courges
  pronunciation: poh-tee-rohn ay ohtr koorzh
yam:
  target: igname
  pronunciation: ee-nyahm
celery:
  target: céleri
  pronunciation: sehl-ree
mushroom:
  target: champignons
  pronunciation: shahn-pee-nyohn
olive:
  target: olives
  pronunciation: oh-leev
seaweed:
  target: algues
  pronunciation: ahlg
pulses:
  target: légumineuses
  pronunciation: lay-gew-mee-nuhz
bean:
  target: haricots
  pronunciation: ah-ree-koh
broad_bean:
  target: fèves
  pronunciation: fehv
pea:
  target: petits pois et pois cassés
  pronunciation: puh-tee pwah ay pwah kah-say
chickpea:
  target: pois chiches
  pronunciation: pwah sheesh
lentil:
  target: lentilles
  pronunciation: lahn-teey
soy:
  target: soja
  pronunciation: soh-zhah
soy_sauce:
  target: sauce soja
  pronunciation: sohs soh-zhah
lupin:
  target: lupin
  pronunciation: lew-pan
peanuts:
  target: arachides et cacahuètes
  pronunciation: ah-rah-sheed ay kah-kah-weht
tree_nuts:
  target: fruits à coque
  pronunciation: frwee ah kok
almond:
  target: amandes
  pronunciation: ah-mahnd
hazelnut:
  target: noisettes
  pronunciation: nwah-zeht
walnut:
  target: noix
  pronunciation: nwah
cashew:
  target: noix de cajou
  pronunciation: nwah duh kah-zhoo
pistachio:
  target: pistaches
  pronunciation: pees-tahsh
pecan:
  target: noix de pécan
  pronunciation: nwah duh pay-kahn
brazil_nut:
  target: noix du Brésil
  pronunciation: nwah dew bray-zeel
macadamia:
  target: noix de macadamia
  pronunciation: nwah duh mah-kah-dah-myah
pine_nut:
  target: pignons de pin
  pronunciation: pee-nyohn duh pan
chestnut:
  target: châtaignes et marrons
  pronunciation: shah-tehny ay mah-rohn
sesame:
  target: sésame
  pronunciation: say-zahm
sunflower_seed:
  target: graines de tournesol
  pronunciation: grehn duh toor-nuh-sol
poppy_seed:
  target: graines de pavot
  pronunciation: grehn duh pah-voh
mustard:
  target: moutarde
  pronunciation: moo-tahrd
chilli:
  target: piment
  pronunciation: pee-mahn
black_pepper:
  target: poivre
  pronunciation: pwahvr
coriander:
  target: coriandre
  pronunciation: koh-ryahndr
parsley:
  target: persil
  pronunciation: pehr-see
cinnamon:
  target: cannelle
  pronunciation: kah-nehl
ginger:
  target: gingembre
  pronunciation: zhan-zhahnbr
salt:
  target: sel
  pronunciation: sehl
sugar:
  target: sucre
  pronunciation: sewkr
gluten:
  target: gluten
  pronunciation: glew-tehn
wheat:
  target: blé ou froment
  pronunciation: blay oo froh-mahn
barley:
  target: orge
  pronunciation: orzh
rye:
  target: seigle
  pronunciation: sehgl
oats:
  target: avoine
  pronunciation: ah-vwahnn
buckwheat:
  target: sarrasin ou blé noir
  pronunciation: sah-rah-zan oo blay nwahr
maize:
  target: maïs
  pronunciation: mah-ees
rice:
  target: riz
  pronunciation: ree
bread:
  target: pain
  pronunciation: pan
yeast:
  target: levure
  pronunciation: luh-vewr
meat:
  target: viande
  pronunciation: vyahnd
pork:
  target: porc
  pronunciation: por
ham:
  target: jambon
  pronunciation: zhahn-bohn
bacon:
  target: bacon, lard et lardons
  pronunciation: bay-kon, lahr ay lahr-dohn
lard:
  target: saindoux
  pronunciation: san-doo
beef:
  target: bœuf
  pronunciation: buhf
veal:
  target: veau
  pronunciation: voh
lamb:
  target: agneau et mouton
  pronunciation: ah-nyoh ay moo-tohn
chicken:
  target: poulet
  pronunciation: poo-leh
duck:
  target: canard
  pronunciation: kah-nahr
horse_meat:
  target: viande de cheval
  pronunciation: vyahnd duh shuh-vahl
offal:
  target: abats
  pronunciation: ah-bah
gelatine:
  target: gélatine
  pronunciation: zhay-lah-teen
fish:
  target: poisson
  pronunciation: pwah-sohn
salmon:
  target: saumon
  pronunciation: soh-mohn
tuna:
  target: thon
  pronunciation: tohn
cod:
  target: cabillaud et morue
  pronunciation: kah-bee-yoh ay moh-rew
mackerel:
  target: maquereau
  pronunciation: mahk-roh
anchovy:
  target: anchois
  pronunciation: ahn-shwah
fish_roe:
  target: œufs de poisson
  pronunciation: uh duh pwah-sohn
shellfish:
  target: crustacés et mollusques
  pronunciation: krews-tah-say ay moh-lewsk
prawn:
  target: crevettes et gambas
  pronunciation: kruh-veht ay gahn-bahs
crab:
  target: crabe
  pronunciation: krahb
lobster:
  target: homard et langouste
  pronunciation: oh-mahr ay lahn-goost
mussel:
  target: moules
  pronunciation: mool
clam:
  target: palourdes, praires et coques
  pronunciation: pah-loord, prehr ay kok
oyster:
  target: huîtres
  pronunciation: weetr
squid:
  target: calamars et encornets
  pronunciation: kah-lah-mahr ay ahn-kor-neh
octopus:
  target: poulpe
  pronunciation: poolp
milk:
  target: lait
  pronunciation: leh
cheese:
  target: fromage
  pronunciation: froh-mahzh
butter:
  target: beurre
  pronunciation: buhr
cream:
  target: crème
  pronunciation: krehm
yoghurt:
  target: yaourt
  pronunciation: yah-oort
egg:
  target: œufs
  pronunciation: uh
mayonnaise:
  target: mayonnaise
  pronunciation: mah-yoh-nehz
honey:
  target: miel
  pronunciation: myehl
chocolate:
  target: chocolat
  pronunciation: shoh-koh-lah
vinegar:
  target: vinaigre
  pronunciation: vee-nehgr
sulphites:
  target: sulfites
  pronunciation: sewl-feet
msg:
  target: glutamate
  pronunciation: glew-tah-maht
still_water:
  target: eau plate
  pronunciation: oh plaht
sparkling_water:
  target: eau gazeuse
  pronunciation: oh gah-zuhz
coffee:
  target: café
  pronunciation: kah-fay
tea:
  target: thé
  pronunciation: tay
herbal_tea:
  target: tisane
  pronunciation: tee-zahnn
hot_chocolate:
  target: chocolat chaud
  pronunciation: shoh-koh-lah shoh
orange_juice:
  target: jus d’orange
  pronunciation: zhew doh-rahnzh
apple_juice:
  target: jus de pomme
  pronunciation: zhew duh pom
cola:
  target: coca
  pronunciation: koh-kah
beer:
  target: bière
  pronunciation: byehr
red_wine:
  target: vin rouge
  pronunciation: van roozh
white_wine:
  target: vin blanc
  pronunciation: van blahn
head:
  target: tête
  pronunciation: teht
face:
  target: visage
  pronunciation: vee-zahzh
eye:
  target: œil
  pronunciation: uhy
ear:
  target: oreille
  pronunciation: oh-rehy
nose:
  target: nez
  pronunciation: nay
mouth:
  target: bouche
  pronunciation: boosh
lip:
  target: lèvre
  pronunciation: lehvr
tongue:
  target: langue
  pronunciation: lahng
tooth:
  target: dent
  pronunciation: dahn
throat:
  target: gorge
  pronunciation: gorzh
neck:
  target: cou
  pronunciation: koo
shoulder:
  target: épaule
  pronunciation: ay-pohl
arm:
  target: bras
  pronunciation: brah
elbow:
  target: coude
  pronunciation: kood
wrist:
  target: poignet
  pronunciation: pwah-nyeh
hand:
  target: main
  pronunciation: man
finger:
  target: doigt
  pronunciation: dwah
chest:
  target: poitrine
  pronunciation: pwah-treen
breast:
  target: sein
  pronunciation: san
rib:
  target: côte
  pronunciation: koht
back:
  target: dos
  pronunciation: doh
stomach:
  target: ventre
  pronunciation: vahntr
hip:
  target: hanche
  pronunciation: ahnsh
leg:
  target: jambe
  pronunciation: zhahnb
knee:
  target: genou
  pronunciation: zhuh-noo
ankle:
  target: cheville
  pronunciation: shuh-veey
foot:
  target: pied
  pronunciation: pyay
toe:
  target: orteil
  pronunciation: or-tehy
skin:
  target: peau
  pronunciation: poh
heart:
  target: cœur
  pronunciation: kuhr
lung:
  target: poumon
  pronunciation: poo-mohn
kidney:
  target: rein
  pronunciation: ran
liver:
  target: foie
  pronunciation: fwah
bladder:
  target: vessie
  pronunciation: veh-see
genitals:
  target: parties génitales
  pronunciation: pahr-tee zhay-nee-tahl
blood:
  target: sang
  pronunciation: sahn
headache:
  target: mal de tête
  pronunciation: mahl duh teht
fever:
  target: fièvre
  pronunciation: fyehvr
cough:
  target: toux
  pronunciation: too
common_cold:
  target: rhume
  pronunciation: rewm
flu:
  target: grippe
  pronunciation: greep
sore_throat:
  target: mal de gorge
  pronunciation: mahl duh gorzh
blocked_nose:
  target: nez bouché
  pronunciation: nay boo-shay
earache:
  target: mal d’oreille
  pronunciation: mahl doh-rehy
toothache:
  target: mal de dents
  pronunciation: mahl duh dahn
stomach_ache:
  target: mal de ventre
  pronunciation: mahl duh vahntr
back_pain:
  target: mal de dos
  pronunciation: mahl duh doh
period_pain:
  target: règles douloureuses
  pronunciation: rehgl doo-loo-ruhz
nausea:
  target: nausées
  pronunciation: noh-zay
vomiting:
  target: vomissements
  pronunciation: voh-mees-mahn
diarrhoea:
  target: diarrhée
  pronunciation: dyah-ray
constipation:
  target: constipation
  pronunciation: kohns-tee-pah-syohn
heartburn:
  target: brûlures d’estomac
  pronunciation: brew-lewr dehs-toh-mah
dizziness:
  target: vertiges
  pronunciation: vehr-teezh
rash:
  target: éruption cutanée
  pronunciation: ay-rewp-syohn kew-tah-nay
itching:
  target: démangeaisons
  pronunciation: day-mahn-zheh-zohn
swelling:
  target: gonflement
  pronunciation: gohn-fluh-mahn
sunburn:
  target: coup de soleil
  pronunciation: koo duh soh-lehy
blister:
  target: ampoule
  pronunciation: ahn-pool
insect_bite:
  target: piqûre d’insecte
  pronunciation: pee-kewr dan-sehkt
travel_sickness:
  target: mal des transports
  pronunciation: mahl day trahn-spor
insomnia:
  target: insomnie
  pronunciation: an-som-nee
cystitis:
  target: cystite
  pronunciation: sees-teet
thrush:
  target: candidose
  pronunciation: kahn-dee-dohz
type_1_diabetes:
  target: diabète de type un
  pronunciation: dyah-beht duh teep an
type_2_diabetes:
  target: diabète de type deux
  pronunciation: dyah-beht duh teep duh
epilepsy:
  target: épilepsie
  pronunciation: ay-pee-lehp-see
asthma:
  target: asthme
  pronunciation: ahsm
copd:
  target: bronchopneumopathie chronique obstructive
  pronunciation: brohn-koh-pnuh-moh-pah-tee kroh-neek obs-trewk-teev
sleep_apnoea:
  target: apnée du sommeil
  pronunciation: ahp-nay dew soh-mehy
pregnancy:
  target: grossesse
  pronunciation: groh-sehs
breastfeeding:
  target: allaitement
  pronunciation: ah-leht-mahn
pacemaker:
  target: stimulateur cardiaque
  pronunciation: stee-mew-lah-tuhr kahr-dyahk
high_blood_pressure:
  target: hypertension artérielle
  pronunciation: ee-pehr-tahn-syohn ahr-tay-ryehl
low_blood_pressure:
  target: hypotension artérielle
  pronunciation: ee-poh-tahn-syohn ahr-tay-ryehl
heart_disease:
  target: maladie cardiaque
  pronunciation: mah-lah-dee kahr-dyahk
atrial_fibrillation:
  target: fibrillation auriculaire
  pronunciation: fee-bree-lah-syohn oh-ree-kew-lehr
previous_heart_attack:
  target: antécédent d’infarctus
  pronunciation: ahn-tay-say-dahn dan-fahrk-tews
previous_stroke:
  target: antécédent d’accident vasculaire cérébral
  pronunciation: ahn-tay-say-dahn dahk-see-dahn vahs-kew-lehr say-ray-brahl
thrombosis:
  target: thrombose
  pronunciation: trohn-bohz
haemophilia:
  target: hémophilie
  pronunciation: ay-moh-fee-lee
anaemia:
  target: anémie
  pronunciation: ah-nay-mee
sickle_cell_disease:
  target: drépanocytose
  pronunciation: dray-pah-noh-see-tohz
kidney_disease:
  target: maladie rénale
  pronunciation: mah-lah-dee ray-nahl
liver_disease:
  target: maladie du foie
  pronunciation: mah-lah-dee dew fwah
hypothyroidism:
  target: hypothyroïdie
  pronunciation: ee-poh-tee-roh-ee-dee
adrenal_insufficiency:
  target: insuffisance surrénale
  pronunciation: an-sew-fee-zahns sew-ray-nahl
cancer:
  target: cancer
  pronunciation: kahn-sehr
organ_transplant:
  target: greffe d’organe
  pronunciation: grehf dor-gahnn
weakened_immune_system:
  target: immunodépression
  pronunciation: ee-mew-noh-day-preh-syohn
hiv:
  target: VIH
  pronunciation: vay ee ahsh
  audioText: vé i ache
crohns_disease:
  target: maladie de Crohn
  pronunciation: mah-lah-dee duh kron
ulcerative_colitis:
  target: rectocolite hémorragique
  pronunciation: rehk-toh-koh-leet ay-moh-rah-zheek
stoma:
  target: stomie
  pronunciation: stoh-mee
arthritis:
  target: arthrite ou arthrose
  pronunciation: ahr-treet oo ahr-trohz
migraine:
  target: migraine
  pronunciation: mee-grehn
multiple_sclerosis:
  target: sclérose en plaques
  pronunciation: sklay-rohz ahn plahk
parkinsons_disease:
  target: maladie de Parkinson
  pronunciation: mah-lah-dee duh pahr-keen-son
dementia:
  target: démence
  pronunciation: day-mahns
autism:
  target: autisme
  pronunciation: oh-teesm
depression:
  target: dépression
  pronunciation: day-preh-syohn
anxiety_disorder:
  target: trouble anxieux
  pronunciation: troobl ahnk-syuh
deafness:
  target: surdité
  pronunciation: sewr-dee-tay
visual_impairment:
  target: déficience visuelle
  pronunciation: day-fee-syahns vee-zew-ehl
hay_fever:
  target: rhume des foins
  pronunciation: rewm day fwan
insect_sting_allergy:
  target: allergie aux piqûres d’insectes
  pronunciation: ah-lehr-zhee oh pee-kewr dan-sehkt
ibuprofen:
  target: ibuprofène
  pronunciation: ee-bew-proh-fehn
paracetamol:
  target: paracétamol
  pronunciation: pah-rah-say-tah-mol
aspirin:
  target: aspirine
  pronunciation: ahs-pee-reen
naproxen:
  target: naproxène
  pronunciation: nah-prok-sehn
diclofenac:
  target: diclofénac
  pronunciation: dee-kloh-fay-nahk
metamizole:
  target: métamizole
  pronunciation: may-tah-mee-zol
nsaids:
  target: anti-inflammatoires non stéroïdiens
  pronunciation: ahn-tee an-flah-mah-twahr nohn stay-roh-ee-dyan
codeine:
  target: codéine
  pronunciation: koh-day-een
morphine:
  target: morphine
  pronunciation: mor-feen
tramadol:
  target: tramadol
  pronunciation: trah-mah-dol
opioids:
  target: opioïdes
  pronunciation: oh-pyoh-eed
antibiotics:
  target: antibiotiques
  pronunciation: ahn-tee-byoh-teek
penicillin:
  target: pénicilline
  pronunciation: pay-nee-see-leen
amoxicillin:
  target: amoxicilline
  pronunciation: ah-mok-see-see-leen
cephalosporins:
  target: céphalosporines
  pronunciation: say-fah-los-poh-reen
sulfonamides:
  target: sulfamides
  pronunciation: sewl-fah-meed
antihistamines:
  target: antihistaminiques
  pronunciation: ahn-tee-ees-tah-mee-neek
cetirizine:
  target: cétirizine
  pronunciation: say-tee-ree-zeen
loratadine:
  target: loratadine
  pronunciation: loh-rah-tah-deen
adrenaline_auto_injector:
  target: stylo d’adrénaline
  pronunciation: stee-loh dah-dray-nah-leen
salbutamol:
  target: salbutamol
  pronunciation: sahl-bew-tah-mol
steroid_inhaler:
  target: corticoïde inhalé
  pronunciation: kor-tee-koh-eed ee-nah-lay
prednisolone:
  target: prednisolone
  pronunciation: prehd-nee-zoh-lon
hydrocortisone:
  target: hydrocortisone
  pronunciation: ee-droh-kor-tee-zon
insulin:
  target: insuline
  pronunciation: an-sew-leen
metformin:
  target: metformine
  pronunciation: meht-for-meen
glucagon:
  target: glucagon
  pronunciation: glew-kah-gohn
semaglutide:
  target: sémaglutide
  pronunciation: say-mah-glew-teed
anticoagulants:
  target: anticoagulants
  pronunciation: ahn-tee-koh-ah-gew-lahn
warfarin:
  target: warfarine
  pronunciation: wahr-fah-reen
apixaban:
  target: apixaban
  pronunciation: ah-peek-sah-bahn
rivaroxaban:
  target: rivaroxaban
  pronunciation: ree-vah-rok-sah-bahn
clopidogrel:
  target: clopidogrel
  pronunciation: kloh-pee-doh-grehl
beta_blockers:
  target: bêtabloquants
  pronunciation: beh-tah-bloh-kahn
ace_inhibitors:
  target: inhibiteurs de l’enzyme de conversion
  pronunciation: ee-nee-bee-tuhr duh lahn-zeem duh kohn-vehr-syohn
amlodipine:
  target: amlodipine
  pronunciation: ahm-loh-dee-peen
diuretics:
  target: diurétiques
  pronunciation: dyew-ray-teek
statins:
  target: statines
  pronunciation: stah-teen
glyceryl_trinitrate:
  target: trinitrine
  pronunciation: tree-nee-treen
levothyroxine:
  target: lévothyroxine
  pronunciation: lay-voh-tee-rok-seen
omeprazole:
  target: oméprazole
  pronunciation: oh-may-prah-zol
antacids:
  target: antiacides
  pronunciation: ahn-tee-ah-seed
loperamide:
  target: lopéramide
  pronunciation: loh-pay-rah-meed
laxatives:
  target: laxatifs
  pronunciation: lahk-sah-teef
oral_rehydration_salts:
  target: sels de réhydratation orale
  pronunciation: sehl duh ray-ee-drah-tah-syohn oh-rahl
antidepressants:
  target: antidépresseurs
  pronunciation: ahn-tee-day-preh-suhr
sertraline:
  target: sertraline
  pronunciation: sehr-trah-leen
lithium:
  target: lithium
  pronunciation: lee-tyom
levetiracetam:
  target: lévétiracétam
  pronunciation: lay-vay-tee-rah-say-tahm
lamotrigine:
  target: lamotrigine
  pronunciation: lah-moh-tree-zheen
valproate:
  target: valproate
  pronunciation: vahl-proh-aht
methylphenidate:
  target: méthylphénidate
  pronunciation: may-teel-fay-nee-daht
immunosuppressants:
  target: immunosuppresseurs
  pronunciation: ee-mew-noh-sew-preh-suhr
contraceptive_pill:
  target: pilule contraceptive
  pronunciation: pee-lewl kohn-trah-sehp-teev
local_anaesthetics:
  target: anesthésiques locaux
  pronunciation: ah-nehs-tay-zeek loh-koh
general_anaesthetics:
  target: anesthésiques généraux
  pronunciation: ah-nehs-tay-zeek zhay-nay-roh
latex:
  target: latex
  pronunciation: lah-tehks
iodinated_contrast:
  target: produits de contraste iodés
  pronunciation: proh-dwee duh kohn-trahst yoh-day
plasters:
  target: pansements
  pronunciation: pahns-mahn
bandage:
  target: bandage
  pronunciation: bahn-dahzh
antiseptic:
  target: antiseptique
  pronunciation: ahn-tee-sehp-teek
thermometer:
  target: thermomètre
  pronunciation: tehr-moh-mehtr
nappies:
  target: couches
  pronunciation: koosh
baby_wipes:
  target: lingettes pour bébé
  pronunciation: lan-zheht poor bay-bay
baby_formula:
  target: lait infantile
  pronunciation: leh an-fahn-teel
dummy:
  target: tétine
  pronunciation: tay-teen
tampons:
  target: tampons
  pronunciation: tahn-pohn
sanitary_towels:
  target: serviettes hygiéniques
  pronunciation: sehr-vyeht ee-zhyay-neek
condoms:
  target: préservatifs
  pronunciation: pray-zehr-vah-teef
pregnancy_test:
  target: test de grossesse
  pronunciation: tehst duh groh-sehs
sun_cream:
  target: crème solaire
  pronunciation: krehm soh-lehr
insect_repellent:
  target: répulsif contre les insectes
  pronunciation: ray-pewl-seef kohntr lay zan-sehkt
toothbrush:
  target: brosse à dents
  pronunciation: bros ah dahn
toothpaste:
  target: dentifrice
  pronunciation: dahn-tee-frees
soap:
  target: savon
  pronunciation: sah-vohn
shampoo:
  target: shampoing
  pronunciation: shahn-pwan
deodorant:
  target: déodorant
  pronunciation: day-oh-doh-rahn
razor:
  target: rasoir
  pronunciation: rah-zwahr
tissues:
  target: mouchoirs
  pronunciation: moo-shwahr
toilet_paper:
  target: papier toilette
  pronunciation: pah-pyay twah-leht
contact_lens_solution:
  target: produit pour lentilles
  pronunciation: proh-dwee poor lahn-teey
eye_drops:
  target: collyre
  pronunciation: koh-leer
earplugs:
  target: bouchons d’oreilles
  pronunciation: boo-shohn doh-rehy
hand_sanitiser:
  target: gel hydroalcoolique
  pronunciation: zhehl ee-droh-ahl-koh-leek
face_mask:
  target: masque
  pronunciation: mahsk
t_shirt:
  target: tee-shirt
  pronunciation: tee shuhrt
shirt:
  target: chemise
  pronunciation: shuh-meez
jumper:
  target: pull
  pronunciation: pewl
jacket:
  target: veste
  pronunciation: vehst
coat:
  target: manteau
  pronunciation: mahn-toh
raincoat:
  target: imperméable
  pronunciation: an-pehr-may-ahbl
trousers:
  target: pantalon
  pronunciation: pahn-tah-lohn
jeans:
  target: jean
  pronunciation: dzheen
shorts:
  target: short
  pronunciation: short
skirt:
  target: jupe
  pronunciation: zhewp
dress:
  target: robe
  pronunciation: rob
underwear:
  target: sous-vêtements
  pronunciation: soo-veht-mahn
bra:
  target: soutien-gorge
  pronunciation: soo-tyan gorzh
socks:
  target: chaussettes
  pronunciation: shoh-seht
shoes:
  target: chaussures
  pronunciation: shoh-sewr
trainers:
  target: baskets
  pronunciation: bahs-keht
sandals:
  target: sandales
  pronunciation: sahn-dahl
boots:
  target: bottes
  pronunciation: bot
swimsuit:
  target: maillot de bain
  pronunciation: mah-yoh duh ban
hat:
  target: chapeau
  pronunciation: shah-poh
scarf:
  target: écharpe
  pronunciation: ay-shahrp
gloves:
  target: gants
  pronunciation: gahn
belt:
  target: ceinture
  pronunciation: san-tewr
black:
  target: noir
  pronunciation: nwahr
white:
  target: blanc
  pronunciation: blahn
grey:
  target: gris
  pronunciation: gree
red:
  target: rouge
  pronunciation: roozh
blue:
  target: bleu
  pronunciation: bluh
green:
  target: vert
  pronunciation: vehr
yellow:
  target: jaune
  pronunciation: zhohnn
orange_colour:
  target: orange
  pronunciation: oh-rahnzh
pink:
  target: rose
  pronunciation: rohz
purple:
  target: violet
  pronunciation: vyoh-leh
brown:
  target: marron
  pronunciation: mah-rohn
beige:
  target: beige
  pronunciation: behzh
passport:
  target: passeport
  pronunciation: pahs-por
identity_card:
  target: carte d’identité
  pronunciation: kahrt dee-dahn-tee-tay
driving_licence:
  target: permis de conduire
  pronunciation: pehr-mee duh kohn-dweer
wallet:
  target: portefeuille
  pronunciation: por-tuh-fuhy
bank_card:
  target: carte bancaire
  pronunciation: kahrt bahn-kehr
cash:
  target: argent liquide
  pronunciation: ahr-zhahn lee-keed
phone:
  target: téléphone
  pronunciation: tay-lay-fon
charger:
  target: chargeur
  pronunciation: shahr-zhuhr
power_bank:
  target: batterie externe
  pronunciation: baht-ree ehks-tehrn
plug_adapter:
  target: adaptateur de prise
  pronunciation: ah-dahp-tah-tuhr duh preez
laptop:
  target: ordinateur portable
  pronunciation: or-dee-nah-tuhr por-tahbl
tablet_computer:
  target: tablette
  pronunciation: tah-bleht
camera:
  target: appareil photo
  pronunciation: ah-pah-rehy foh-toh
headphones:
  target: écouteurs
  pronunciation: ay-koo-tuhr
handbag:
  target: sac à main
  pronunciation: sahk ah man
rucksack:
  target: sac à dos
  pronunciation: sahk ah doh
suitcase:
  target: valise
  pronunciation: vah-leez
keys:
  target: clés
  pronunciation: klay
ticket:
  target: billet
  pronunciation: bee-yeh
glasses:
  target: lunettes
  pronunciation: lew-neht
sunglasses:
  target: lunettes de soleil
  pronunciation: lew-neht duh soh-lehy
watch:
  target: montre
  pronunciation: mohntr
ring:
  target: bague
  pronunciation: bahg
umbrella:
  target: parapluie
  pronunciation: pah-rah-plwee
pushchair:
  target: poussette
  pronunciation: poo-seht
wheelchair:
  target: fauteuil roulant
  pronunciation: foh-tuhy roo-lahn
walking_stick:
  target: canne
  pronunciation: kahnn
hearing_aid:
  target: appareil auditif
  pronunciation: ah-pah-rehy oh-dee-teef
bicycle:
  target: vélo
  pronunciation: vay-loh
car:
  target: voiture
  pronunciation: vwah-tewr
petrol:
  target: essence
  pronunciation: eh-sahns
diesel:
  target: gazole
  pronunciation: gah-zol
engine:
  target: moteur
  pronunciation: moh-tuhr
engine_oil:
  target: huile moteur
  pronunciation: weel moh-tuhr
coolant:
  target: liquide de refroidissement
  pronunciation: lee-keed duh ruh-frwah-dees-mahn
car_battery:
  target: batterie
  pronunciation: baht-ree
tyre:
  target: pneu
  pronunciation: pnuh
spare_wheel:
  target: roue de secours
  pronunciation: roo duh suh-koor
brakes:
  target: freins
  pronunciation: fran
clutch:
  target: embrayage
  pronunciation: ahn-bray-yahzh
gearbox:
  target: boîte de vitesses
  pronunciation: bwaht duh vee-tehs
steering_wheel:
  target: volant
  pronunciation: voh-lahn
headlight:
  target: phare
  pronunciation: fahr
indicator:
  target: clignotant
  pronunciation: klee-nyoh-tahn
windscreen:
  target: pare-brise
  pronunciation: pahr breez
windscreen_wipers:
  target: essuie-glaces
  pronunciation: eh-swee glahs
wing_mirror:
  target: rétroviseur
  pronunciation: ray-troh-vee-zuhr
bumper:
  target: pare-chocs
  pronunciation: pahr shok
bonnet:
  target: capot
  pronunciation: kah-poh
car_boot:
  target: coffre
  pronunciation: kofr
seat_belt:
  target: ceinture de sécurité
  pronunciation: san-tewr duh say-kew-ree-tay
number_plate:
  target: plaque d’immatriculation
  pronunciation: plahk dee-mah-tree-kew-lah-syohn
snow_chains:
  target: chaînes à neige
  pronunciation: shehn ah nehzh
door:
  target: porte
  pronunciation: port
lock:
  target: serrure
  pronunciation: seh-rewr
window:
  target: fenêtre
  pronunciation: fuh-nehtr
light:
  target: lumière
  pronunciation: lew-myehr
socket:
  target: prise
  pronunciation: preez
heating:
  target: chauffage
  pronunciation: shoh-fahzh
air_conditioning:
  target: climatisation
  pronunciation: klee-mah-tee-zah-syohn
fan:
  target: ventilateur
  pronunciation: vahn-tee-lah-tuhr
shower:
  target: douche
  pronunciation: doosh
tap:
  target: robinet
  pronunciation: roh-bee-neh
sink:
  target: lavabo
  pronunciation: lah-vah-boh
toilet:
  target: toilettes
  pronunciation: twah-leht
fridge:
  target: frigo
  pronunciation: free-goh
cooker:
  target: cuisinière
  pronunciation: kwee-zee-nyehr
oven:
  target: four
  pronunciation: foor
microwave:
  target: micro-ondes
  pronunciation: mee-kroh-ohnd
kettle:
  target: bouilloire
  pronunciation: booy-wahr
dishwasher:
  target: lave-vaisselle
  pronunciation: lahv veh-sehl
washing_machine:
  target: machine à laver
  pronunciation: mah-sheen ah lah-vay
iron:
  target: fer à repasser
  pronunciation: fehr ah ruh-pah-say
hairdryer:
  target: sèche-cheveux
  pronunciation: sehsh shuh-vuh
television:
  target: télévision
  pronunciation: tay-lay-vee-zyohn
safe:
  target: coffre-fort
  pronunciation: kofr for
towel:
  target: serviette
  pronunciation: sehr-vyeht
pillow:
  target: oreiller
  pronunciation: oh-ray-yay
blanket:
  target: couverture
  pronunciation: koo-vehr-tewr
bed_sheet:
  target: drap
  pronunciation: drah
rubbish_bin:
  target: poubelle
  pronunciation: poo-behl
cash_machine:
  target: distributeur de billets
  pronunciation: dees-tree-bew-tuhr duh bee-yeh
bank:
  target: banque
  pronunciation: bahnk
pharmacy:
  target: pharmacie
  pronunciation: fahr-mah-see
hospital:
  target: hôpital
  pronunciation: oh-pee-tahl
police_station:
  target: commissariat
  pronunciation: koh-mee-sah-ryah
post_office:
  target: bureau de poste
  pronunciation: bew-roh duh post
supermarket:
  target: supermarché
  pronunciation: sew-pehr-mahr-shay
bakery:
  target: boulangerie
  pronunciation: boo-lahnzh-ree
market:
  target: marché
  pronunciation: mahr-shay
railway_station:
  target: gare
  pronunciation: gahr
metro_station:
  target: station de métro
  pronunciation: stah-syohn duh may-troh
bus_stop:
  target: arrêt de bus
  pronunciation: ah-reh duh bews
taxi_rank:
  target: station de taxis
  pronunciation: stah-syohn duh tahk-see
petrol_station:
  target: station-service
  pronunciation: stah-syohn sehr-vees
car_park:
  target: parking
  pronunciation: pahr-keeng
tourist_office:
  target: office de tourisme
  pronunciation: oh-fees duh too-reesm
public_toilet:
  target: toilettes publiques
  pronunciation: twah-leht pew-bleek
launderette:
  target: laverie
  pronunciation: lahv-ree
hairdresser:
  target: coiffeur
  pronunciation: kwah-fuhr
playground:
  target: aire de jeux
  pronunciation: ehr duh zhuh
beach:
  target: plage
  pronunciation: plahzh
town_centre:
  target: centre-ville
  pronunciation: sahntr veel
fruit:
  target: fruits
  pronunciation: frwee
vegetables:
  target: légumes
  pronunciation: lay-gewm
ice_cream:
  target: crème glacée
  pronunciation: krehm glah-say
pasta:
  target: pâtes
  pronunciation: paht
biscuit:
  target: biscuits
  pronunciation: bees-kwee
crisps:
  target: chips
  pronunciation: sheeps
olive_oil:
  target: huile d’olive
  pronunciation: weel doh-leev
jam:
  target: confiture
  pronunciation: kohn-fee-tewr
tofu:
  target: tofu
  pronunciation: toh-foo
fish_stock:
  target: bouillon et fumet de poisson
  pronunciation: boo-yohn ay few-meh duh pwah-sohn
meat_stock:
  target: bouillon et fond de viande ou de volaille
  pronunciation: boo-yohn ay fohn duh vyahnd oo duh voh-lahy
ice_cubes:
  target: glaçons
  pronunciation: glah-sohn
thumb:
  target: pouce
  pronunciation: poos
shortness_of_breath:
  target: essoufflement
  pronunciation: eh-soo-fluh-mahn
palpitations:
  target: palpitations
  pronunciation: pahl-pee-tah-syohn
nosebleed:
  target: saignement de nez
  pronunciation: sehn-yuh-mahn duh nay
conjunctivitis:
  target: conjonctivite
  pronunciation: kohn-zhohnk-tee-veet
cough_syrup:
  target: sirop contre la toux
  pronunciation: see-roh kohntr lah too
shower_gel:
  target: gel douche
  pronunciation: zhehl doosh
after_sun:
  target: lait après-soleil
  pronunciation: leh ah-preh soh-lehy
lip_balm:
  target: baume à lèvres
  pronunciation: bohm ah lehvr
tweezers:
  target: pince à épiler
  pronunciation: pans ah ay-pee-lay
comb:
  target: peigne
  pronunciation: pehny
baby_bottle:
  target: biberon
  pronunciation: bee-brohn
laundry_detergent:
  target: lessive
  pronunciation: leh-seev
incontinence_pads:
  target: protections pour l’incontinence
  pronunciation: proh-tehk-syohn poor lan-kohn-tee-nahns
contact_lenses:
  target: lentilles de contact
  pronunciation: lahn-teey duh kohn-tahkt
helmet:
  target: casque
  pronunciation: kahsk
ski_boots:
  target: chaussures de ski
  pronunciation: shoh-sewr duh skee
car_key:
  target: clé de voiture
  pronunciation: klay duh vwah-tewr
water_bottle:
  target: gourde
  pronunciation: goord
pen:
  target: stylo
  pronunciation: stee-loh
crutches:
  target: béquilles
  pronunciation: bay-keey
skis:
  target: skis
  pronunciation: skee
tent:
  target: tente
  pronunciation: tahnt
gas_canister:
  target: cartouche de gaz
  pronunciation: kahr-toosh duh gahz
padlock:
  target: cadenas
  pronunciation: kahd-nah
soft_toy:
  target: peluche
  pronunciation: puh-lewsh
warning_light:
  target: voyant
  pronunciation: vwah-yahn
jump_leads:
  target: câbles de démarrage
  pronunciation: kahbl duh day-mah-rahzh
lift:
  target: ascenseur
  pronunciation: ah-sahn-suhr
remote_control:
  target: télécommande
  pronunciation: tay-lay-koh-mahnd
corkscrew:
  target: tire-bouchon
  pronunciation: teer boo-shohn
coffee_machine:
  target: machine à café
  pronunciation: mah-sheen ah kah-fay
restaurant:
  target: restaurant
  pronunciation: rehs-toh-rahn
convenience_store:
  target: supérette
  pronunciation: sew-pay-reht
swimming_pool:
  target: piscine
  pronunciation: pee-seen
repair_garage:
  target: garage
  pronunciation: gah-rahzh
bike_shop:
  target: magasin de vélos
  pronunciation: mah-gah-zan duh vay-loh
optician:
  target: opticien
  pronunciation: op-tee-syan
sweetener:
  target: édulcorant
  pronunciation: ay-dewl-koh-rahn
childrens_paracetamol:
  target: paracétamol pour enfants
  pronunciation: pah-rah-say-tah-mol poor ahn-fahn
childrens_ibuprofen:
  target: ibuprofène pour enfants
  pronunciation: ee-bew-proh-fehn poor ahn-fahn
glucose_test_strips:
  target: bandelettes de glycémie
  pronunciation: bahnd-leht duh glee-say-mee
knee_support:
  target: genouillère
  pronunciation: zhuh-noo-yehr
insulin_needles:
  target: aiguilles pour stylo à insuline
  pronunciation: ay-gweey poor stee-loh ah an-sew-leen
