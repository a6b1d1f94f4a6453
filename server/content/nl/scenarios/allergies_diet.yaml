note: >-
  Show the phrase before ordering and ask for the kitchen to check. Peanut satay sauce turns up on chips and
  Indonesian dishes, almond paste in pastries, and Belgian chips are often fried in beef fat. If the answer is
  unsure, do not eat the dish.
sections:
  Gluten:
    coeliac-disease-eat:
      dietaryRestriction: coeliac
      target: Ik heb coeliakie en mag geen tarwe, rogge, gerst of spelt. Is dit glutenvrij?
      english: I have coeliac disease and can’t eat wheat, rye, barley or spelt. Is this gluten-free?
      responses:
        - target: Dit is helemaal glutenvrij.
          meaning: This is completely gluten-free.
          suitability: unknown
        - target: Hier zitten gluten in.
          meaning: This contains gluten.
          suitability: unsuitable
        - target: Ik weet niet of er gluten in zitten.
          meaning: I don’t know whether it contains gluten.
          suitability: unknown
    even-crumb-makes:
      dietaryRestriction: coeliac
      target: Van één kruimel met gluten word ik al ziek. Wordt het apart bereid?
      english: Even one crumb containing gluten makes me ill. Is it prepared separately?
      responses:
        - target: We bereiden het apart en glutenvrij, met schoon keukengerei.
          meaning: We prepare it separately and gluten-free, with clean utensils.
          suitability: unknown
        - target: Het komt in aanraking met gluten.
          meaning: It comes into contact with gluten.
          suitability: unsuitable
        - target: Dat moet ik aan de kok vragen.
          meaning: I’ll have to ask the chef.
          suitability: unknown
    chips-go-same:
      dietaryRestriction: coeliac
      target: Gaat de friet in hetzelfde vet als snacks met gluten?
      english: Do the chips go in the same fat as snacks with gluten?
      responses:
        - target: De friet is glutenvrij en gaat in een aparte frituur.
          meaning: The chips are gluten-free and go in a separate fryer.
          suitability: unknown
        - target: Alles gaat in hetzelfde vet.
          meaning: Everything goes in the same fat.
          suitability: unsuitable
        - target: Ik weet niet in welke frituur de friet gaat.
          meaning: I don’t know which fryer the chips go in.
          suitability: unknown
  Peanuts and nuts:
    severe-peanut-allergy:
      dietaryRestriction: peanuts
      target: Ik ben ernstig allergisch voor pinda’s. Zit hier pinda in?
      english: I have a severe peanut allergy. Is there any peanut in this?
      responses:
        - target: Er zit geen pinda in, ook geen sporen.
          meaning: There’s no peanut in it, not even traces.
          suitability: unknown
        - target: Hier zit pinda in.
          meaning: This contains peanut.
          suitability: unsuitable
        - target: Ik weet niet of er pinda in zit.
          meaning: I don’t know whether it contains peanut.
          suitability: unknown
    come-into-contact:
      dietaryRestriction: peanuts
      target: Komt het in aanraking met pindasaus of arachideolie?
      english: Does it come into contact with peanut sauce or peanut oil?
      responses:
        - target: We gebruiken helemaal geen pinda.
          meaning: We don’t use peanut at all.
          suitability: unknown
        - target: Het kan met pinda in aanraking komen.
          meaning: It can come into contact with peanut.
          suitability: unsuitable
        - target: Ik moet nakijken welke olie we gebruiken.
          meaning: I need to check which oil we use.
          suitability: unknown
    allergic-tree-nuts:
      dietaryRestriction: tree_nuts
      target: Ik ben allergisch voor noten, zoals amandelen, hazelnoten en walnoten. Zitten die hierin?
      english: I’m allergic to tree nuts, such as almonds, hazelnuts and walnuts. Are there any in this?
      responses:
        - target: Hier zitten helemaal geen noten in.
          meaning: There are no nuts in this at all.
          suitability: unknown
        - target: Hier zitten noten in.
          meaning: This contains nuts.
          suitability: unsuitable
        - target: Ik weet niet zeker of er noten in zitten.
          meaning: I’m not sure whether it contains nuts.
          suitability: unknown
    contain-almond-paste:
      dietaryRestriction: tree_nuts
      target: Zit er amandelspijs, marsepein of praliné in?
      english: Does it contain almond paste, marzipan or praline?
      responses:
        - target: Niets daarvan, en ook geen andere noten.
          meaning: None of those, and no other nuts either.
          suitability: unknown
        - target: Er zitten noten in de vulling.
          meaning: There are nuts in the filling.
          suitability: unsuitable
        - target: Ik weet niet wat er in de vulling zit.
          meaning: I don’t know what’s in the filling.
          suitability: unknown
  Milk and egg:
    allergic-milk-including:
      dietaryRestriction: milk
      target: Ik ben allergisch voor melk, ook voor boter, room en kaas. Zit hier melk in?
      english: I’m allergic to milk, including butter, cream and cheese. Is there milk in this?
      responses:
        - target: Er zit geen enkel melkproduct in.
          meaning: There’s no dairy in it at all.
          suitability: unknown
        - target: Hier zit melk in.
          meaning: This contains milk.
          suitability: unsuitable
        - target: Ik weet niet of er melk in zit.
          meaning: I don’t know whether it contains milk.
          suitability: unknown
    fried-butter-lactose:
      dietaryRestriction: milk
      target: Wordt het in boter gebakken? Ik mag geen melkproducten, ook geen lactosevrije.
      english: Is it fried in butter? I can’t have dairy, not even lactose-free.
      responses:
        - target: We bakken het in olie, zonder zuivel.
          meaning: We fry it in oil, with no dairy.
          suitability: unknown
        - target: Het wordt in boter gebakken.
          meaning: It’s fried in butter.
          suitability: unsuitable
        - target: Ik moet navragen waarin het gebakken wordt.
          meaning: I need to ask what it’s fried in.
          suitability: unknown
    allergic-eggs-egg:
      dietaryRestriction: egg
      target: Ik ben allergisch voor eieren. Is dit zonder ei?
      english: I’m allergic to eggs. Is this egg-free?
      responses:
        - target: Dit is helemaal zonder ei.
          meaning: This is completely egg-free.
          suitability: unknown
        - target: Hier zit ei in.
          meaning: This contains egg.
          suitability: unsuitable
        - target: Ik weet niet of er ei in zit.
          meaning: I don’t know whether it contains egg.
          suitability: unknown
    egg-sauce-coating:
      dietaryRestriction: egg
      target: Zit er ei in de saus of in de paneerlaag?
      english: Is there egg in the sauce or the coating?
      responses:
        - target: Er zit nergens ei in.
          meaning: There’s no egg in any of it.
          suitability: unknown
        - target: Daar gebruiken we ei voor.
          meaning: We use egg for that.
          suitability: unsuitable
        - target: Dat moet ik op het etiket nakijken.
          meaning: I need to check the label.
          suitability: unknown
  Fish and shellfish:
    allergic-fish-fish:
      dietaryRestriction: fish
      target: Ik ben allergisch voor vis. Zit er vis in dit gerecht?
      english: I’m allergic to fish. Is there fish in this dish?
      responses:
        - target: Er zit geen vis in.
          meaning: There’s no fish in it.
          suitability: unknown
        - target: Hier zit vis in.
          meaning: This contains fish.
          suitability: unsuitable
        - target: Ik weet niet zeker of er vis in zit.
          meaning: I’m not sure whether it contains fish.
          suitability: unknown
    use-anchovy-fish:
      dietaryRestriction: fish
      target: Gebruikt u ansjovis, vissaus of olie waar vis in is gebakken?
      english: Do you use anchovy, fish sauce or oil that fish was fried in?
      responses:
        - target: Er zit geen vis in en het komt er ook niet mee in aanraking.
          meaning: It contains no fish and doesn’t come into contact with any.
          suitability: unknown
        - target: Het komt in aanraking met vis.
          meaning: It comes into contact with fish.
          suitability: unsuitable
        - target: Dat vraag ik na in de keuken.
          meaning: I’ll check with the kitchen.
          suitability: unknown
    allergic-shellfish-such:
      dietaryRestriction: shellfish
      target: Ik ben allergisch voor schaaldieren en schelpdieren, zoals garnalen en mosselen. Zitten die erin?
      english: I’m allergic to shellfish, such as prawns and mussels. Are there any in it?
      responses:
        - target: Er zitten geen schaaldieren of schelpdieren in.
          meaning: There’s no shellfish of any kind in it.
          suitability: unknown
        - target: Er zitten garnalen in.
          meaning: It contains prawns.
          suitability: unsuitable
        - target: Ik weet niet wat er in de bouillon zit.
          meaning: I don’t know what’s in the stock.
          suitability: unknown
    come-shrimp-paste:
      dietaryRestriction: shellfish
      target: Zit er trassi, kroepoek of oestersaus bij?
      english: Does it come with shrimp paste, prawn crackers or oyster sauce?
      responses:
        - target: Nee, er zitten helemaal geen schaaldieren of schelpdieren in.
          meaning: No, there’s no shellfish in it at all.
          suitability: unknown
        - target: Er zit garnalenpasta in.
          meaning: It contains shrimp paste.
          suitability: unsuitable
        - target: Ik weet niet wat er in de sambal zit.
          meaning: I don’t know what’s in the chilli paste.
          suitability: unknown
  Sesame and soy:
    allergic-sesame-sesame:
      dietaryRestriction: sesame
      target: Ik ben allergisch voor sesam. Zit hier sesamzaad of sesamolie in?
      english: I’m allergic to sesame. Are there sesame seeds or sesame oil in this?
      responses:
        - target: Er zit geen sesam in.
          meaning: There’s no sesame in it.
          suitability: unknown
        - target: Hier zit sesam in.
          meaning: This contains sesame.
          suitability: unsuitable
        - target: Ik weet niet of er sesam in zit.
          meaning: I don’t know whether it contains sesame.
          suitability: unknown
    bread-kept-next:
      dietaryRestriction: sesame
      target: Ligt het brood naast broodjes met sesam?
      english: Is the bread kept next to rolls with sesame?
      responses:
        - target: We hebben geen sesam in huis.
          meaning: We have no sesame on the premises.
          suitability: unknown
        - target: Er kan sesam op zitten.
          meaning: There may be sesame on it.
          suitability: unsuitable
        - target: Dat moet ik de bakker vragen.
          meaning: I’d have to ask the baker.
          suitability: unknown
    allergic-soya-soya:
      dietaryRestriction: soy
      target: Ik ben allergisch voor soja. Is dit zonder soja?
      english: I’m allergic to soya. Is this soya-free?
      responses:
        - target: Dit is helemaal zonder soja.
          meaning: This is completely soya-free.
          suitability: unknown
        - target: Hier zit soja in.
          meaning: This contains soya.
          suitability: unsuitable
        - target: Ik weet niet of er soja in zit.
          meaning: I don’t know whether it contains soya.
          suitability: unknown
    contain-sweet-soy:
      dietaryRestriction: soy
      target: Zit er ketjap, tofoe of tempé in?
      english: Does it contain sweet soy sauce, tofu or tempeh?
      responses:
        - target: Er zit helemaal geen soja in.
          meaning: There’s no soya in it at all.
          suitability: unknown
        - target: Er zit sojasaus in.
          meaning: It contains soy sauce.
          suitability: unsuitable
        - target: Ik moet de marinade nakijken.
          meaning: I need to check the marinade.
          suitability: unknown
  Vegetarian and vegan:
    don-eat-meat:
      dietaryRestriction: vegetarian
      target: Ik eet geen vlees en geen vis. Is dit vegetarisch?
      english: I don’t eat meat or fish. Is this vegetarian?
      responses:
        - target: Dit is vegetarisch.
          meaning: This is vegetarian.
          suitability: unknown
        - target: Er zitten spekjes in.
          meaning: It has bacon bits in it.
          suitability: unsuitable
        - target: Ik weet niet of het vegetarisch is.
          meaning: I don’t know whether it’s vegetarian.
          suitability: unknown
    use-beef-fat:
      dietaryRestriction: vegetarian
      target: Gebruikt u hiervoor rundvet of vleesbouillon?
      english: Do you use beef fat or meat stock for this?
      responses:
        - target: Nee, alleen plantaardige olie en groentebouillon.
          meaning: No, only vegetable oil and vegetable stock.
          suitability: unknown
        - target: Het is in rundvet gebakken.
          meaning: It’s fried in beef fat.
          suitability: unsuitable
        - target: Ik weet niet welk vet het is.
          meaning: I don’t know which fat it is.
          suitability: unknown
    eat-no-animal:
      dietaryRestriction: vegan
      target: Ik eet geen dierlijke producten, ook geen zuivel, ei of honing. Is dit veganistisch?
      english: I eat no animal products, including dairy, egg and honey. Is this vegan?
      responses:
        - target: Dit is volledig plantaardig.
          meaning: This is entirely plant-based.
          suitability: unknown
        - target: Dit is niet veganistisch.
          meaning: This isn’t vegan.
          suitability: unsuitable
        - target: Ik weet niet of het veganistisch is.
          meaning: I don’t know whether it’s vegan.
          suitability: unknown
    contain-gelatine-butter:
      dietaryRestriction: vegan
      target: Zit er gelatine, boter of reuzel in?
      english: Does it contain gelatine, butter or lard?
      responses:
        - target: Er zit niets dierlijks in.
          meaning: There’s nothing from animals in it.
          suitability: unknown
        - target: Er zit gelatine in.
          meaning: It contains gelatine.
          suitability: unsuitable
        - target: Ik moet het recept erbij pakken.
          meaning: I need to look at the recipe.
          suitability: unknown
  Halal and kosher:
    only-eat-halal:
      dietaryRestriction: halal
      target: Ik eet alleen halal. Is dit vlees halal?
      english: I only eat halal. Is this meat halal?
      responses:
        - target: Het vlees is halal, met certificaat.
          meaning: The meat is certified halal.
          suitability: unknown
        - target: Ons vlees is niet halal.
          meaning: Our meat isn’t halal.
          suitability: unsuitable
        - target: Ik weet niet of het vlees halal is.
          meaning: I don’t know whether the meat is halal.
          suitability: unknown
    made-pork-beer:
      dietaryRestriction: halal
      target: Is het bereid met varkensvlees, bier of wijn?
      english: Is it made with pork, beer or wine?
      responses:
        - target: Het is halal, zonder varkensvlees of alcohol.
          meaning: It’s halal, with no pork or alcohol.
          suitability: unknown
        - target: Er zit bier in de saus.
          meaning: There’s beer in the sauce.
          suitability: unsuitable
        - target: Ik weet niet wat er in de saus zit.
          meaning: I don’t know what’s in the sauce.
          suitability: unknown
    only-eat-kosher:
      dietaryRestriction: kosher
      target: Ik eet alleen koosjer. Is dit koosjer gecertificeerd?
      english: I only eat kosher. Is this certified kosher?
      responses:
        - target: Het is koosjer, hier is het certificaat.
          meaning: It’s kosher, here’s the certificate.
          suitability: unknown
        - target: Onze keuken is niet koosjer.
          meaning: Our kitchen isn’t kosher.
          suitability: unsuitable
        - target: Ik weet niet of het koosjer is.
          meaning: I don’t know whether it’s kosher.
          suitability: unknown
    anything-kosher-sealed:
      dietaryRestriction: kosher
      target: Heeft u iets koosjers in een gesloten verpakking?
      english: Do you have anything kosher in sealed packaging?
      responses:
        - target: Dit is verzegeld en koosjer.
          meaning: This is sealed and kosher.
          suitability: unknown
        - target: We hebben niets koosjers.
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: Ik moet kijken of er een keurmerk op staat.
          meaning: I need to see whether it has a kosher mark.
          suitability: unknown
  Checking:
    anyone-allergy:
      speakerRole: staff
      target: Heeft iemand een allergie?
      english: Does anyone have an allergy?
      responses:
        - target: Ja, ik laat het u zien.
          meaning: Yes, I’ll show you.
        - target: Nee, niemand.
          meaning: No, nobody.
    see-allergen-list:
      target: Mag ik de lijst met allergenen zien?
      english: May I see the allergen list?
      responses:
        - target: Ja, ik pak hem er even bij.
          meaning: Yes, I’ll just get it.
        - target: De kok komt het uitleggen.
          meaning: The chef will come and explain.
    show-chef:
      target: Wilt u dit aan de kok laten zien?
      english: Would you show this to the chef?
      responses:
        - target: Mag ik uw telefoon meenemen?
          meaning: May I take your phone with me?
        - target: Ik schrijf het over.
          meaning: I’ll copy it down.
    plate-guest-allergy:
      target: Is dit het bord voor de gast met de allergie?
      english: Is this the plate for the guest with the allergy?
      responses:
        - target: Ja, dit is apart gemaakt.
          meaning: Yes, this was made separately.
        - target: Wacht met eten, ik controleer het.
          meaning: Don’t eat yet, I’ll check.
