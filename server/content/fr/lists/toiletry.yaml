label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  antiseptic:
    label: Antiseptic
    target: un antiseptique
    pronunciation: an nahn-tee-sehp-teek
    english: antiseptic
  baby_formula:
    label: Baby formula
    target: du lait infantile
    pronunciation: dew leh an-fahn-teel
    english: baby formula
  baby_wipes:
    label: Baby wipes
    target: des lingettes pour bébé
    pronunciation: day lan-zheht poor bay-bay
    english: baby wipes
  dummy:
    label: Baby’s dummy
    target: une tétine
    pronunciation: ewn tay-teen
    english: a baby’s dummy
  bandage:
    label: Bandage
    target: un bandage
    pronunciation: an bahn-dahzh
    english: a bandage
  condoms:
    label: Condoms
    target: des préservatifs
    pronunciation: day pray-zehr-vah-teef
    english: condoms
  contact_lens_solution:
    label: Contact lens solution
    target: du produit pour lentilles
    pronunciation: dew proh-dwee poor lahn-teey
    english: contact lens solution
  deodorant:
    label: Deodorant
    target: un déodorant
    pronunciation: an day-oh-doh-rahn
    english: deodorant
  earplugs:
    label: Earplugs
    target: des bouchons d’oreilles
    pronunciation: day boo-shohn doh-rehy
    english: earplugs
  eye_drops:
    label: Eye drops
    target: un collyre
    pronunciation: an koh-leer
    english: eye drops
  face_mask:
    label: Face mask
    target: un masque
    pronunciation: an mahsk
    english: a face mask
  hand_sanitiser:
    label: Hand sanitiser
    target: du gel hydroalcoolique
    pronunciation: dew zhehl ee-droh-ahl-koh-leek
    english: hand sanitiser
  insect_repellent:
    label: Insect repellent
    target: un répulsif contre les insectes
    pronunciation: an ray-pewl-seef kohntr lay zan-sehkt
    english: insect repellent
  nappies:
    label: Nappies
    target: des couches
    pronunciation: day koosh
    english: nappies
  plasters:
    label: Plasters
    target: des pansements
    pronunciation: day pahns-mahn
    english: plasters
  pregnancy_test:
    label: Pregnancy test
    target: un test de grossesse
    pronunciation: an tehst duh groh-sehs
    english: a pregnancy test
  razor:
    label: Razor
    target: un rasoir
    pronunciation: an rah-zwahr
    english: a razor
  sanitary_towels:
    label: Sanitary towels
    target: des serviettes hygiéniques
    pronunciation: day sehr-vyeht ee-zhyay-neek
    english: sanitary towels
  shampoo:
    label: Shampoo
    target: du shampoing
    pronunciation: dew shahn-pwan
    english: shampoo
  soap:
    label: Soap
    target: du savon
    pronunciation: dew sah-vohn
    english: soap
  sun_cream:
    label: Sun cream
    target: de la crème solaire
    pronunciation: duh lah krehm soh-lehr
    english: sun cream
  tampons:
    label: Tampons
    target: des tampons
    pronunciation: day tahn-pohn
    english: tampons
  thermometer:
    label: Thermometer
    target: un thermomètre
    pronunciation: an tehr-moh-mehtr
    english: a thermometer
  tissues:
    label: Tissues
    target: des mouchoirs
    pronunciation: day moo-shwahr
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: du papier toilette
    pronunciation: dew pah-pyay twah-leht
    english: toilet paper
  toothbrush:
    label: Toothbrush
    target: une brosse à dents
    pronunciation: ewn bros ah dahn
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: du dentifrice
    pronunciation: dew dahn-tee-frees
    english: toothpaste
  shower_gel:
    label: Shower gel
    target: du gel douche
    pronunciation: dew zhehl doosh
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: du lait après-soleil
    pronunciation: dew leh ah-preh soh-lehy
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: un baume à lèvres
    pronunciation: an bohm ah lehvr
    english: lip balm
  tweezers:
    label: Tweezers
    target: une pince à épiler
    pronunciation: ewn pans ah ay-pee-lay
    english: tweezers
  comb:
    label: Comb
    target: un peigne
    pronunciation: an pehny
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: un biberon
    pronunciation: an bee-brohn
    english: a baby’s bottle
  incontinence_pads:
    label: Incontinence pads
    target: des protections pour l’incontinence
    pronunciation: day proh-tehk-syohn poor lan-kohn-tee-nahns
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: des lentilles de contact
    pronunciation: day lahn-teey duh kohn-tahkt
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: des bandelettes de glycémie
    pronunciation: day bahnd-leht duh glee-say-mee
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: une genouillère
    pronunciation: ewn zhuh-noo-yehr
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: des aiguilles pour stylo à insuline
    pronunciation: day zay-gweey poor stee-loh ah an-sew-leen
    english: insulin pen needles
