apple: μήλα
pear: αχλάδια
peach: ροδάκινα
apricot: βερίκοκα
cherry: κεράσια και βύσσινα
plum: δαμάσκηνα
strawberry: φράουλες
raspberry: σμέουρα
grape: σταφύλια
orange: πορτοκάλια
lemon: λεμόνι
grapefruit: γκρέιπφρουτ
citrus_fruit: εσπεριδοειδή
banana: μπανάνες
kiwi: ακτινίδιο
mango: μάνγκο
pineapple: ανανάς
melon: πεπόνι
watermelon: καρπούζι
fig: σύκα
raisin: σταφίδες
coconut: καρύδα
avocado: αβοκάντο
tomato: ντομάτες
potato: πατάτες
carrot: καρότα
onion: κρεμμύδι
garlic: σκόρδο
leek: πράσα
sweet_pepper: πιπεριές
aubergine: μελιτζάνα
courgette: κολοκυθάκι
cucumber: αγγούρι
lettuce: μαρούλι
spinach: σπανάκι
cabbage: λάχανο
broccoli: μπρόκολο
asparagus: σπαράγγια
beetroot: παντζάρι
pumpkin: κολοκύθα
yam: γιαμ
celery: σέλινο
mushroom: μανιτάρια
olive: ελιές
seaweed: φύκια
pulses: όσπρια
bean: φασόλια
broad_bean: κουκιά
pea: αρακάς και μπιζέλια
chickpea: ρεβίθια
lentil: φακές
soy: σόγια
soy_sauce: σάλτσα σόγιας
lupin: λούπινο
peanuts: αράπικα φιστίκια
tree_nuts: ξηροί καρποί
almond: αμύγδαλα
hazelnut: φουντούκια
walnut: καρύδια
cashew: κάσιους
pistachio: φιστίκια Αιγίνης
pecan: πεκάν
brazil_nut: καρύδια Βραζιλίας
macadamia: μακαντέμια
pine_nut: κουκουνάρι
chestnut: κάστανα
sesame: σουσάμι
sunflower_seed: ηλιόσποροι
poppy_seed: παπαρουνόσπορος
mustard: μουστάρδα και σινάπι
chilli: καυτερή πιπεριά
black_pepper: μαύρο πιπέρι
coriander: κόλιανδρος
parsley: μαϊντανός
cinnamon: κανέλα
ginger: τζίντζερ
salt: αλάτι
sugar: ζάχαρη
gluten: γλουτένη
wheat: σιτάρι
barley: κριθάρι
rye: σίκαλη
oats: βρώμη
buckwheat: φαγόπυρο
maize: καλαμπόκι
rice: ρύζι
bread: ψωμί
yeast: μαγιά
meat: κρέας
pork: χοιρινό
ham: ζαμπόν
bacon: μπέικον
lard: λαρδί και χοιρινό λίπος
beef: μοσχαρίσιο ή βοδινό κρέας
veal: μοσχάρι
lamb: αρνί
chicken: κοτόπουλο
duck: πάπια
horse_meat: κρέας αλόγου
offal: εντόσθια
gelatine: ζελατίνη
fish: ψάρι
salmon: σολομός
tuna: τόνος
cod: μπακαλιάρος
mackerel: σκουμπρί και κολιός
anchovy: γαύρος και αντζούγιες
fish_roe: αυγά ψαριού και ταραμάς
shellfish: θαλασσινά
prawn: γαρίδες
crab: καβούρι
lobster: αστακός
mussel: μύδια
clam: αχιβάδες και παρόμοια όστρακα
oyster: στρείδια
squid: καλαμάρι και θράψαλο
octopus: χταπόδι
milk: γάλα
cheese: τυρί
butter: βούτυρο
cream: κρέμα γάλακτος
yoghurt: γιαούρτι
egg: αυγά
mayonnaise: μαγιονέζα
honey: μέλι
chocolate: σοκολάτα
vinegar: ξίδι
sulphites: θειώδη
msg: γλουταμινικό νάτριο
still_water: νερό χωρίς ανθρακικό
sparkling_water: ανθρακούχο νερό
coffee: καφές
tea: τσάι
herbal_tea: τσάι από βότανα
hot_chocolate: ζεστή σοκολάτα
orange_juice: χυμός πορτοκάλι
apple_juice: χυμός μήλο
cola: κόκα κόλα
beer: μπίρα
red_wine: κόκκινο κρασί
white_wine: λευκό κρασί
head: κεφάλι
face: πρόσωπο
eye: μάτι
ear: αυτί
nose: μύτη
mouth: στόμα
lip: χείλος
tongue: γλώσσα
tooth: δόντι
throat: λαιμός
neck: αυχένας
shoulder: ώμος
arm: χέρι
elbow: αγκώνας
wrist: καρπός
hand: χέρι
finger: δάχτυλο
chest: στήθος
breast: μαστός
rib: πλευρό
back: πλάτη
stomach: στομάχι
hip: ισχίο
leg: πόδι
knee: γόνατο
ankle: αστράγαλος
foot: πόδι
toe: δάχτυλο του ποδιού
skin: δέρμα
heart: καρδιά
lung: πνεύμονας
kidney: νεφρό
liver: συκώτι
bladder: ουροδόχος κύστη
genitals: γεννητικά όργανα
blood: αίμα
headache: πονοκέφαλος
fever: πυρετός
cough: βήχας
common_cold: κρυολόγημα
flu: γρίπη
sore_throat: πονόλαιμος
blocked_nose: βουλωμένη μύτη
earache: πόνος στο αυτί
toothache: πονόδοντος
stomach_ache: πόνος στην κοιλιά
back_pain: πόνος στην πλάτη ή στη μέση
period_pain: πόνοι περιόδου
nausea: ναυτία
vomiting: εμετός
diarrhoea: διάρροια
constipation: δυσκοιλιότητα
heartburn: καούρα
dizziness: ζάλη
rash: εξάνθημα
itching: φαγούρα
swelling: πρήξιμο
sunburn: ηλιακό έγκαυμα
blister: φουσκάλα
insect_bite: τσίμπημα εντόμου
travel_sickness: ναυτία από το ταξίδι
insomnia: αϋπνία
cystitis: κυστίτιδα
thrush: καντιντίαση
type_1_diabetes: διαβήτης τύπου ένα
type_2_diabetes: διαβήτης τύπου δύο
epilepsy: επιληψία
asthma: άσθμα
copd: χρόνια αποφρακτική πνευμονοπάθεια
sleep_apnoea: υπνική άπνοια
pregnancy: εγκυμοσύνη
breastfeeding: θηλασμός
pacemaker: βηματοδότης
high_blood_pressure: υπέρταση
low_blood_pressure: υπόταση
heart_disease: καρδιοπάθεια
atrial_fibrillation: κολπική μαρμαρυγή
previous_heart_attack: ιστορικό εμφράγματος
previous_stroke: ιστορικό εγκεφαλικού
thrombosis: θρόμβωση
haemophilia: αιμορροφιλία
anaemia: αναιμία
sickle_cell_disease: δρεπανοκυτταρική νόσος
kidney_disease: νεφρική νόσος
liver_disease: ηπατική νόσος
hypothyroidism: υποθυρεοειδισμός
adrenal_insufficiency: επινεφριδιακή ανεπάρκεια
cancer: καρκίνος
organ_transplant: μεταμόσχευση οργάνου
weakened_immune_system: εξασθενημένο ανοσοποιητικό
hiv: λοίμωξη από τον ιό της ανθρώπινης ανοσοανεπάρκειας
crohns_disease: νόσος του Κρον
ulcerative_colitis: ελκώδης κολίτιδα
stoma: στομία
arthritis: αρθρίτιδα
migraine: ημικρανία
multiple_sclerosis: σκλήρυνση κατά πλάκας
parkinsons_disease: νόσος του Πάρκινσον
dementia: άνοια
autism: αυτισμός
depression: κατάθλιψη
anxiety_disorder: αγχώδης διαταραχή
deafness: κώφωση
visual_impairment: προβλήματα όρασης
hay_fever: αλλεργική ρινίτιδα
insect_sting_allergy: αλλεργία στα τσιμπήματα εντόμων
ibuprofen: ιβουπροφαίνη
paracetamol: παρακεταμόλη
aspirin: ασπιρίνη
naproxen: ναπροξένη
diclofenac: δικλοφενάκη
metamizole: μεταμιζόλη
nsaids: μη στεροειδή αντιφλεγμονώδη
codeine: κωδεΐνη
morphine: μορφίνη
tramadol: τραμαδόλη
opioids: οπιοειδή
antibiotics: αντιβιοτικά
penicillin: πενικιλίνη
amoxicillin: αμοξικιλλίνη
cephalosporins: κεφαλοσπορίνες
sulfonamides: σουλφοναμίδες
antihistamines: αντιισταμινικά
cetirizine: σετιριζίνη
loratadine: λοραταδίνη
adrenaline_auto_injector: αυτοενιέμενη αδρεναλίνη
salbutamol: σαλβουταμόλη
steroid_inhaler: εισπνεόμενη κορτιζόνη
prednisolone: πρεδνιζολόνη
hydrocortisone: υδροκορτιζόνη
insulin: ινσουλίνη
metformin: μετφορμίνη
glucagon: γλυκαγόνη
semaglutide: σεμαγλουτίδη
anticoagulants: αντιπηκτικά
warfarin: βαρφαρίνη
apixaban: απιξαμπάνη
rivaroxaban: ριβαροξαμπάνη
clopidogrel: κλοπιδογρέλη
beta_blockers: βήτα αναστολείς
ace_inhibitors: αναστολείς μετατρεπτικού ενζύμου
amlodipine: αμλοδιπίνη
diuretics: διουρητικά
statins: στατίνες
glyceryl_trinitrate: νιτρογλυκερίνη
levothyroxine: λεβοθυροξίνη
omeprazole: ομεπραζόλη
antacids: αντιόξινα
loperamide: λοπεραμίδη
laxatives: καθαρτικά
oral_rehydration_salts: ηλεκτρολύτες για ενυδάτωση
antidepressants: αντικαταθλιπτικά
sertraline: σερτραλίνη
lithium: λίθιο
levetiracetam: λεβετιρακετάμη
lamotrigine: λαμοτριγίνη
valproate: βαλπροϊκό οξύ
methylphenidate: μεθυλφαινιδάτη
immunosuppressants: ανοσοκατασταλτικά
contraceptive_pill: αντισυλληπτικά χάπια
local_anaesthetics: τοπικά αναισθητικά
general_anaesthetics: γενικά αναισθητικά
latex: λάτεξ
iodinated_contrast: ιωδιούχα σκιαγραφικά
plasters: τσιρότα
bandage: επίδεσμος
antiseptic: αντισηπτικό
thermometer: θερμόμετρο
nappies: πάνες
baby_wipes: μωρομάντιλα
baby_formula: βρεφικό γάλα
dummy: πιπίλα
tampons: ταμπόν
sanitary_towels: σερβιέτες
condoms: προφυλακτικά
pregnancy_test: τεστ εγκυμοσύνης
sun_cream: αντηλιακό
insect_repellent: εντομοαπωθητικό
toothbrush: οδοντόβουρτσα
toothpaste: οδοντόκρεμα
soap: σαπούνι
shampoo: σαμπουάν
deodorant: αποσμητικό
razor: ξυραφάκι
tissues: χαρτομάντιλα
toilet_paper: χαρτί υγείας
contact_lens_solution: υγρό φακών επαφής
eye_drops: κολλύριο
earplugs: ωτοασπίδες
hand_sanitiser: αντισηπτικό χεριών
face_mask: μάσκα προστασίας
t_shirt: κοντομάνικο μπλουζάκι
shirt: πουκάμισο
jumper: πουλόβερ
jacket: μπουφάν
coat: παλτό
raincoat: αδιάβροχο
trousers: παντελόνι
jeans: τζιν
shorts: σορτς
skirt: φούστα
dress: φόρεμα
underwear: εσώρουχα
bra: σουτιέν
socks: κάλτσες
shoes: παπούτσια
trainers: αθλητικά παπούτσια
sandals: σανδάλια
boots: μπότες
swimsuit: μαγιό
hat: καπέλο
scarf: κασκόλ
gloves: γάντια
belt: ζώνη
black: μαύρο
white: άσπρο
grey: γκρι
red: κόκκινο
blue: μπλε
green: πράσινο
yellow: κίτρινο
orange_colour: πορτοκαλί
pink: ροζ
purple: μοβ
brown: καφέ
beige: μπεζ
passport: διαβατήριο
identity_card: ταυτότητα
driving_licence: δίπλωμα οδήγησης
wallet: πορτοφόλι
bank_card: τραπεζική κάρτα
cash: μετρητά
phone: κινητό
charger: φορτιστής
power_bank: φορητή μπαταρία
plug_adapter: αντάπτορας πρίζας
laptop: λάπτοπ
tablet_computer: τάμπλετ
camera: φωτογραφική μηχανή
headphones: ακουστικά
handbag: τσάντα
rucksack: σακίδιο
suitcase: βαλίτσα
keys: κλειδιά
ticket: εισιτήριο
glasses: γυαλιά
sunglasses: γυαλιά ηλίου
watch: ρολόι
ring: δαχτυλίδι
umbrella: ομπρέλα
pushchair: παιδικό καρότσι
wheelchair: αναπηρικό αμαξίδιο
walking_stick: μπαστούνι
hearing_aid: ακουστικό βαρηκοΐας
bicycle: ποδήλατο
car: αυτοκίνητο
petrol: βενζίνη
diesel: πετρέλαιο κίνησης
engine: κινητήρας
engine_oil: λάδι κινητήρα
coolant: ψυκτικό υγρό
car_battery: μπαταρία αυτοκινήτου
tyre: λάστιχο
spare_wheel: ρεζέρβα
brakes: φρένα
clutch: συμπλέκτης
gearbox: κιβώτιο ταχυτήτων
steering_wheel: τιμόνι
headlight: προβολέας
indicator: φλας
windscreen: παρμπρίζ
windscreen_wipers: υαλοκαθαριστήρες
wing_mirror: πλαϊνός καθρέφτης
bumper: προφυλακτήρας
bonnet: καπό
car_boot: πορτμπαγκάζ
seat_belt: ζώνη ασφαλείας
number_plate: πινακίδα κυκλοφορίας
snow_chains: αλυσίδες χιονιού
door: πόρτα
lock: κλειδαριά
window: παράθυρο
light: φως
socket: πρίζα
heating: θέρμανση
air_conditioning: κλιματιστικό
fan: ανεμιστήρας
shower: ντους
tap: βρύση
sink: νεροχύτης
toilet: τουαλέτα
fridge: ψυγείο
cooker: ηλεκτρική κουζίνα
oven: φούρνος
microwave: φούρνος μικροκυμάτων
kettle: βραστήρας
dishwasher: πλυντήριο πιάτων
washing_machine: πλυντήριο ρούχων
iron: σίδερο
hairdryer: πιστολάκι
television: τηλεόραση
safe: χρηματοκιβώτιο
towel: πετσέτα
pillow: μαξιλάρι
blanket: κουβέρτα
bed_sheet: σεντόνι
rubbish_bin: κάδος σκουπιδιών
cash_machine: μηχάνημα ανάληψης
bank: τράπεζα
pharmacy: φαρμακείο
hospital: νοσοκομείο
police_station: αστυνομικό τμήμα
post_office: ταχυδρομείο
supermarket: σούπερ μάρκετ
bakery: φούρνος
market: αγορά
railway_station: σιδηροδρομικός σταθμός
metro_station: σταθμός του μετρό
bus_stop: στάση λεωφορείου
taxi_rank: πιάτσα ταξί
petrol_station: βενζινάδικο
car_park: πάρκινγκ
tourist_office: γραφείο τουριστικών πληροφοριών
public_toilet: δημόσια τουαλέτα
launderette: πλυντήριο σελφ σέρβις
hairdresser: κομμωτήριο
playground: παιδική χαρά
beach: παραλία
town_centre: κέντρο της πόλης
fruit: φρούτα
vegetables: λαχανικά
ice_cream: παγωτό
pasta: ζυμαρικά
biscuit: μπισκότα
crisps: πατατάκια
olive_oil: ελαιόλαδο
jam: μαρμελάδα
tofu: τόφου
fish_stock: ζωμός ψαριού
meat_stock: ζωμός κρέατος
ice_cubes: παγάκια
thumb: αντίχειρας
shortness_of_breath: δύσπνοια
palpitations: ταχυπαλμία
nosebleed: ρινορραγία
conjunctivitis: επιπεφυκίτιδα
cough_syrup: σιρόπι για τον βήχα
shower_gel: αφρόλουτρο
after_sun: γαλάκτωμα για μετά τον ήλιο
lip_balm: βάλσαμο χειλιών
tweezers: τσιμπιδάκι
comb: χτένα
baby_bottle: μπιμπερό
laundry_detergent: απορρυπαντικό ρούχων
incontinence_pads: σερβιέτες ακράτειας
contact_lenses: φακοί επαφής
helmet: κράνος
ski_boots: μπότες του σκι
car_key: κλειδί αυτοκινήτου
water_bottle: παγούρι
pen: στυλό
crutches: πατερίτσες
skis: πέδιλα του σκι
tent: σκηνή
gas_canister: φιαλίδιο υγραερίου
padlock: λουκέτο
soft_toy: λούτρινο παιχνίδι
warning_light: προειδοποιητική λυχνία
jump_leads: καλώδια μπαταρίας
lift: ασανσέρ
remote_control: τηλεκοντρόλ
corkscrew: τιρμπουσόν
coffee_machine: καφετιέρα
restaurant: εστιατόριο
convenience_store: μίνι μάρκετ
swimming_pool: πισίνα
repair_garage: συνεργείο αυτοκινήτων
bike_shop: ποδηλατάδικο
optician: κατάστημα οπτικών
sweetener: τεχνητά γλυκαντικά
childrens_paracetamol: παρακεταμόλη για παιδιά
childrens_ibuprofen: ιβουπροφαίνη για παιδιά
glucose_test_strips: ταινίες μέτρησης σακχάρου
knee_support: ελαστική επιγονατίδα
insulin_needles: βελόνες για πένα ινσουλίνης
