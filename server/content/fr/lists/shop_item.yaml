label: Item
picker: choice
default: umbrella
wordCategories: [belongings, clothes, toiletries, home]
items:
  batteries:
    label: Batteries
    target: des piles
    pronunciation: day peel
    english: batteries
  charger:
    label: Charger
    target: un chargeur
    pronunciation: an shahr-zhuhr
    english: a charger
  flowers:
    label: Flowers
    target: des fleurs
    pronunciation: day fluhr
    english: flowers
  hat:
    label: Hat
    target: un chapeau
    pronunciation: an shah-poh
    english: a hat
  headphones:
    label: Headphones
    target: des écouteurs
    pronunciation: day zay-koo-tuhr
    english: headphones
  nappies:
    label: Nappies
    target: des couches
    pronunciation: day koosh
    english: nappies
  plug_adapter:
    label: Plug adapter
    target: un adaptateur de prise
    pronunciation: an nah-dahp-tah-tuhr duh preez
    english: a plug adapter
  postcards:
    label: Postcards
    target: des cartes postales
    pronunciation: day kahrt pos-tahl
    english: postcards
  power_bank:
    label: Power bank
    target: une batterie externe
    pronunciation: ewn baht-ree ehks-tehrn
    english: a power bank
  raincoat:
    label: Raincoat
    target: un imperméable
    pronunciation: an nan-pehr-may-ahbl
    english: a raincoat
  rucksack:
    label: Rucksack
    target: un sac à dos
    pronunciation: an sahk ah doh
    english: a rucksack
  suitcase:
    label: Suitcase
    target: une valise
    pronunciation: ewn vah-leez
    english: a suitcase
  sun_cream:
    label: Sun cream
    target: de la crème solaire
    pronunciation: duh lah krehm soh-lehr
    english: sun cream
  sunglasses:
    label: Sunglasses
    target: des lunettes de soleil
    pronunciation: day lew-neht duh soh-lehy
    english: sunglasses
  swimsuit:
    label: Swimsuit
    target: un maillot de bain
    pronunciation: an mah-yoh duh ban
    english: a swimsuit
  toothbrush:
    label: Toothbrush
    target: une brosse à dents
    pronunciation: ewn bros ah dahn
    english: a toothbrush
  towel:
    label: Towel
    target: une serviette
    pronunciation: ewn sehr-vyeht
    english: a towel
  umbrella:
    label: Umbrella
    target: un parapluie
    pronunciation: an pah-rah-plwee
    english: an umbrella
  walking_stick:
    label: Walking stick
    target: une canne
    pronunciation: ewn kahnn
    english: a walking stick
  pen:
    label: Pen
    target: un stylo
    pronunciation: an stee-loh
    english: a pen
  padlock:
    label: Padlock
    target: un cadenas
    pronunciation: an kahd-nah
    english: a padlock
  gas_canister:
    label: Gas canister
    target: une cartouche de gaz
    pronunciation: ewn kahr-toosh duh gahz
    english: a gas canister
  water_bottle:
    label: Water bottle
    target: une gourde
    pronunciation: ewn goord
    english: a water bottle
  tent:
    label: Tent
    target: une tente
    pronunciation: ewn tahnt
    english: a tent
  crutches:
    label: Crutches
    target: des béquilles
    pronunciation: day bay-keey
    english: crutches
  corkscrew:
    label: Corkscrew
    target: un tire-bouchon
    pronunciation: an teer boo-shohn
    english: a corkscrew
  contact_lenses:
    label: Contact lenses
    target: des lentilles de contact
    pronunciation: day lahn-teey duh kohn-tahkt
    english: contact lenses
  laundry_detergent:
    label: Laundry detergent
    target: de la lessive
    pronunciation: duh lah leh-seev
    english: laundry detergent
  soft_toy:
    label: Soft toy
    target: une peluche
    pronunciation: ewn puh-lewsh
    english: a soft toy
