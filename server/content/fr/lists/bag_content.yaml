label: Item
picker: choice
default: passport
wordCategories: [belongings]
items:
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
  ring:
    label: Ring
    target: ma bague
    pronunciation: mah bahg
    english: my ring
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
  car_key:
    label: Car key
    target: ma clé de voiture
    pronunciation: mah klay duh vwah-tewr
    english: my car key
