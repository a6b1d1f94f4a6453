label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  belt:
    label: Belt
    target: une ceinture
    pronunciation: ewn san-tewr
    english: a belt
  boots:
    label: Boots
    target: des bottes
    pronunciation: day bot
    english: boots
  bra:
    label: Bra
    target: un soutien-gorge
    pronunciation: an soo-tyan gorzh
    english: a bra
  coat:
    label: Coat
    target: un manteau
    pronunciation: an mahn-toh
    english: a coat
  dress:
    label: Dress
    target: une robe
    pronunciation: ewn rob
    english: a dress
  gloves:
    label: Gloves
    target: des gants
    pronunciation: day gahn
    english: gloves
  hat:
    label: Hat
    target: un chapeau
    pronunciation: an shah-poh
    english: a hat
  jacket:
    label: Jacket
    target: une veste
    pronunciation: ewn vehst
    english: a jacket
  jeans:
    label: Jeans
    target: un jean
    pronunciation: an dzheen
    english: jeans
  jumper:
    label: Jumper
    target: un pull
    pronunciation: an pewl
    english: a jumper
  raincoat:
    label: Raincoat
    target: un imperméable
    pronunciation: an nan-pehr-may-ahbl
    english: a raincoat
  sandals:
    label: Sandals
    target: des sandales
    pronunciation: day sahn-dahl
    english: sandals
  scarf:
    label: Scarf
    target: une écharpe
    pronunciation: ewn ay-shahrp
    english: a scarf
  shirt:
    label: Shirt
    target: une chemise
    pronunciation: ewn shuh-meez
    english: a shirt
  shoes:
    label: Shoes
    target: des chaussures
    pronunciation: day shoh-sewr
    english: shoes
  shorts:
    label: Shorts
    target: un short
    pronunciation: an short
    english: shorts
  skirt:
    label: Skirt
    target: une jupe
    pronunciation: ewn zhewp
    english: a skirt
  socks:
    label: Socks
    target: des chaussettes
    pronunciation: day shoh-seht
    english: socks
  swimsuit:
    label: Swimsuit
    target: un maillot de bain
    pronunciation: an mah-yoh duh ban
    english: a swimsuit
  t_shirt:
    label: T-shirt
    target: un tee-shirt
    pronunciation: an tee shuhrt
    english: a T-shirt
  trainers:
    label: Trainers
    target: des baskets
    pronunciation: day bahs-keht
    english: trainers
  trousers:
    label: Trousers
    target: un pantalon
    pronunciation: an pahn-tah-lohn
    english: trousers
  underwear:
    label: Underwear
    target: des sous-vêtements
    pronunciation: day soo-veht-mahn
    english: underwear
  helmet:
    label: Helmet
    target: un casque
    pronunciation: an kahsk
    english: a helmet
  ski_boots:
    label: Ski boots
    target: des chaussures de ski
    pronunciation: day shoh-sewr duh skee
    english: ski boots
