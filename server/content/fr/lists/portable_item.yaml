label: Item
picker: choice
default: phone
wordCategories: [belongings, clothes]
items:
  bag:
    label: Bag
    target: mon sac
    pronunciation: mohn sahk
    english: my bag
  bank_card:
    label: Bank card
    target: ma carte bancaire
    pronunciation: mah kahrt bahn-kehr
    english: my bank card
  camera:
    label: Camera
    target: mon appareil photo
    pronunciation: mohn nah-pah-rehy foh-toh
    english: my camera
  charger:
    label: Charger
    target: mon chargeur
    pronunciation: mohn shahr-zhuhr
    english: my charger
  coat:
    label: Coat
    target: mon manteau
    pronunciation: mohn mahn-toh
    english: my coat
  glasses:
    label: Glasses
    target: mes lunettes
    pronunciation: may lew-neht
    english: my glasses
  handbag:
    label: Handbag
    target: mon sac à main
    pronunciation: mohn sahk ah man
    english: my handbag
  hat:
    label: Hat
    target: mon chapeau
    pronunciation: mohn shah-poh
    english: my hat
  headphones:
    label: Headphones
    target: mes écouteurs
    pronunciation: may zay-koo-tuhr
    english: my headphones
  identity_card:
    label: Identity card
    target: ma carte d’identité
    pronunciation: mah kahrt dee-dahn-tee-tay
    english: my identity card
  jacket:
    label: Jacket
    target: ma veste
    pronunciation: mah vehst
    english: my jacket
  keys:
    label: Keys
    target: mes clés
    pronunciation: may klay
    english: my keys
  laptop:
    label: Laptop
    target: mon ordinateur portable
    pronunciation: mohn nor-dee-nah-tuhr por-tahbl
    english: my laptop
  medicines:
    label: Medicines
    target: mes médicaments
    pronunciation: may may-dee-kah-mahn
    english: my medicines
  passport:
    label: Passport
    target: mon passeport
    pronunciation: mohn pahs-por
    english: my passport
  phone:
    label: Phone
    target: mon téléphone
    pronunciation: mohn tay-lay-fon
    english: my phone
  pushchair:
    label: Pushchair
    target: ma poussette
    pronunciation: mah poo-seht
    english: my pushchair
  rucksack:
    label: Rucksack
    target: mon sac à dos
    pronunciation: mohn sahk ah doh
    english: my rucksack
  suitcase:
    label: Suitcase
    target: ma valise
    pronunciation: mah vah-leez
    english: my suitcase
  sunglasses:
    label: Sunglasses
    target: mes lunettes de soleil
    pronunciation: may lew-neht duh soh-lehy
    english: my sunglasses
  tablet_computer:
    label: Tablet computer
    target: ma tablette
    pronunciation: mah tah-bleht
    english: my tablet computer
  umbrella:
    label: Umbrella
    target: mon parapluie
    pronunciation: mohn pah-rah-plwee
    english: my umbrella
  walking_stick:
    label: Walking stick
    target: ma canne
    pronunciation: mah kahnn
    english: my walking stick
  wallet:
    label: Wallet
    target: mon portefeuille
    pronunciation: mohn por-tuh-fuhy
    english: my wallet
  car_key:
    label: Car key
    target: ma clé de voiture
    pronunciation: mah klay duh vwah-tewr
    english: my car key
  crutches:
    label: Crutches
    target: mes béquilles
    pronunciation: may bay-keey
    english: my crutches
  helmet:
    label: Helmet
    target: mon casque
    pronunciation: mohn kahsk
    english: my helmet
  skis:
    label: Skis
    target: mes skis
    pronunciation: may skee
    english: my skis
  water_bottle:
    label: Water bottle
    target: ma gourde
    pronunciation: mah goord
    english: my water bottle
  soft_toy:
    label: Soft toy
    target: le doudou de mon enfant
    pronunciation: luh doo-doo duh mohn nahn-fahn
    english: my child’s soft toy
