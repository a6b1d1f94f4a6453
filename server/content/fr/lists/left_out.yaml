label: Leave out
picker: choice
default: onion
wordCategories: [food]
items:
  onion:
    target: oignon
    pronunciation: zoh-nyohn
    english: onion
  garlic:
    target: ail
    pronunciation: zahy
    english: garlic
  tomato:
    target: tomates
    pronunciation: toh-maht
    english: tomatoes
  mushroom:
    target: champignons
    pronunciation: shahn-pee-nyohn
    english: mushrooms
  olive:
    target: olives
    pronunciation: zoh-leev
    english: olives
  sweet_pepper:
    target: poivrons
    pronunciation: pwah-vrohn
    english: peppers
  cucumber:
    target: concombre
    pronunciation: kohn-kohnbr
    english: cucumber
  gherkins:
    target: cornichons
    pronunciation: kor-nee-shohn
    english: gherkins
  chilli:
    target: piment
    pronunciation: pee-mahn
    english: chilli
  black_pepper:
    target: poivre
    pronunciation: pwahvr
    english: black pepper
  coriander:
    target: coriandre
    pronunciation: koh-ryahndr
    english: coriander
  parsley:
    target: persil
    pronunciation: pehr-see
    english: parsley
  salt:
    target: sel
    pronunciation: sehl
    english: salt
  sugar:
    target: sucre
    pronunciation: sewkr
    english: sugar
  mustard:
    target: moutarde
    pronunciation: moo-tahrd
    english: mustard
  mayonnaise:
    target: mayonnaise
    pronunciation: mah-yoh-nehz
    english: mayonnaise
  sauce:
    target: sauce
    pronunciation: sohs
    english: sauce
  dressing:
    target: vinaigrette
    pronunciation: vee-neh-greht
    english: dressing
  cheese:
    target: fromage
    pronunciation: froh-mahzh
    english: cheese
  butter:
    target: beurre
    pronunciation: buhr
    english: butter
  cream:
    target: crème
    pronunciation: krehm
    english: cream
  egg:
    target: œuf
    pronunciation: zuhf
    english: egg
  meat:
    target: viande
    pronunciation: vyahnd
    english: meat
  ham:
    target: jambon
    pronunciation: zhahn-bohn
    english: ham
  bacon:
    target: lardons
    pronunciation: lahr-dohn
    english: bacon
  anchovy:
    target: anchois
    pronunciation: zahn-shwah
    english: anchovies
  walnut:
    target: noix
    pronunciation: nwah
    english: walnuts
  raisin:
    target: raisins secs
    pronunciation: reh-zan sehk
    english: raisins
  honey:
    target: miel
    pronunciation: myehl
    english: honey
  lemon:
    target: citron
    pronunciation: see-trohn
    english: lemon
  bread:
    target: pain
    pronunciation: pan
    english: bread
  ice_cubes:
    target: glaçons
    pronunciation: glah-sohn
    english: ice
  olive_oil:
    target: huile d’olive
    pronunciation: zweel doh-leev
    english: olive oil
  vegetables:
    target: légumes
    pronunciation: lay-gewm
    english: vegetables
