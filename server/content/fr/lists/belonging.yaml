label: Item
picker: choice
default: wallet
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
  bicycle:
    label: Bicycle
    target: mon vélo
    pronunciation: mohn vay-loh
    english: my bicycle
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
  driving_licence:
    label: Driving licence
    target: mon permis de conduire
    pronunciation: mohn pehr-mee duh kohn-dweer
    english: my driving licence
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
  headphones:
    label: Headphones
    target: mes écouteurs
    pronunciation: may zay-koo-tuhr
    english: my headphones
  hearing_aid:
    label: Hearing aid
    target: mon appareil auditif
    pronunciation: mohn nah-pah-rehy oh-dee-teef
    english: my hearing aid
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
  cash:
    label: Money
    target: mon argent
    pronunciation: mohn nahr-zhahn
    english: my money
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
  power_bank:
    label: Power bank
    target: ma batterie externe
    pronunciation: mah baht-ree ehks-tehrn
    english: my power bank
  pushchair:
    label: Pushchair
    target: ma poussette
    pronunciation: mah poo-seht
    english: my pushchair
  ring:
    label: Ring
    target: ma bague
    pronunciation: mah bahg
    english: my ring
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
  ticket:
    label: Ticket
    target: mon billet
    pronunciation: mohn bee-yeh
    english: my ticket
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
  watch:
    label: Watch
    target: ma montre
    pronunciation: mah mohntr
    english: my watch
  wheelchair:
    label: Wheelchair
    target: mon fauteuil roulant
    pronunciation: mohn foh-tuhy roo-lahn
    english: my wheelchair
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
  ski_boots:
    label: Ski boots
    target: mes chaussures de ski
    pronunciation: may shoh-sewr duh skee
    english: my ski boots
  tent:
    label: Tent
    target: ma tente
    pronunciation: mah tahnt
    english: my tent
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
