note: >-
  Show the phrase before ordering and ask for the kitchen to check. Peanut satay sauce turns up on chips and Indonesian dishes, almond paste
  in pastries, and Belgian chips are often fried in beef fat. If the answer is unsure, do not eat the dish.
sections:
  Any food:
    state-food-allergy:
      intent: state_food_allergy
      target: Ik ben ernstig allergisch voor {food}. Zit daar iets van in dit gerecht, al zijn het maar sporen?
      english: I have a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: food}
      responses:
        - target: Daar zit niets van in, ook geen sporen.
          meaning: It doesn’t contain any, not even traces.
        - target: Dat zit erin, of het kan erin zitten.
          meaning: It contains some, or may do.
        - target: Dat weet ik niet, ik vraag het in de keuken.
          meaning: I don’t know, I’ll ask the kitchen.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Mijn kind is ernstig allergisch voor {food}. Zit daar iets van in dit gerecht, al zijn het maar sporen?
      english: My child has a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: food=egg}
      responses:
        - target: Daar zit niets van in, ook geen sporen.
          meaning: It doesn’t contain any, not even traces.
        - target: Dat zit erin, of het kan erin zitten.
          meaning: It contains some, or may do.
        - target: Dat weet ik niet, ik vraag het in de keuken.
          meaning: I don’t know, I’ll ask the kitchen.
    state-food-intolerance:
      intent: state_food_intolerance
      target: Ik heb een intolerantie voor {food}.
      english: I have an intolerance to {food}.
      slots: {food: food=onion}
      responses:
        - target: Ik geef het door aan de keuken.
          meaning: I’ll tell the kitchen.
        - target: Dan kunt u beter iets anders kiezen.
          meaning: Then you’d better choose something else.
    state-food-avoided:
      intent: state_food_avoided
      target: Ik eet geen {food}.
      english: I don’t eat {food}.
      slots: {food: food=pork}
      responses:
        - target: Dat kunnen we weglaten.
          meaning: We can leave that out.
        - target: Dat zit er al in verwerkt.
          meaning: That’s already mixed in.
    ask-contains-food:
      intent: ask_contains_food
      target: Bevat dit {food}?
      english: Does this contain {food}?
      slots: {food: food=milk}
      responses:
        - target: Ja, dat zit erin.
          meaning: Yes, it does.
        - target: Niet volgens het recept, maar sporen kan ik niet uitsluiten.
          meaning: Not according to the recipe, but I can’t rule out traces.
        - target: Dat weet ik niet, ik vraag het in de keuken.
          meaning: I don’t know, I’ll ask the kitchen.
  On the menu:
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Heeft u vegetarische gerechten?
      english: Do you have vegetarian dishes?
      responses:
        - target: Ja, die staan hier op de kaart.
          meaning: Yes, they’re here on the menu.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Heeft u veganistische gerechten?
      english: Do you have vegan dishes?
      responses:
        - target: Ja, ik wijs ze even aan.
          meaning: Yes, I’ll point them out.
        - target: Nee, alleen vegetarische.
          meaning: No, only vegetarian ones.
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Heeft u glutenvrije gerechten?
      english: Do you have gluten-free dishes?
      responses:
        - target: Ja, maar sporen kunnen we niet uitsluiten.
          meaning: Yes, but we can’t rule out traces.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Heeft u iets zonder lactose?
      english: Do you have anything lactose-free?
      responses:
        - target: Ik vraag de kok wat er mogelijk is.
          meaning: I’ll ask the chef what’s possible.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-halal-options:
      intent: ask_halal_options
      target: Heeft u gerechten die halal zijn?
      english: Do you have halal dishes?
      responses:
        - target: Alleen de kip is halal.
          meaning: Only the chicken is halal.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Heeft u koosjer eten?
      english: Do you have kosher food?
      responses:
        - target: Alleen op bestelling.
          meaning: Only if ordered in advance.
        - target: Nee, helaas niet.
          meaning: No, I’m afraid not.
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
      intent: ask_allergen_list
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
          answers:
            - target: Ja, dat is goed.
              english: Yes, that’s fine.
            - target: Liever niet. Kunt u het opschrijven?
              english: I’d rather you didn’t. Can you write it down?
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
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Wat zit er in dit gerecht?
      english: What’s in this dish?
      responses:
        - target: Ik schrijf de ingrediënten voor u op.
          meaning: I’ll write down the ingredients for you.
        - target: Dat weet ik niet, ik vraag het in de keuken.
          meaning: I don’t know, I’ll ask the kitchen.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Kunt u schone pannen, schone snijplanken en schoon keukengerei gebruiken?
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Ja, we bereiden het apart.
          meaning: Yes, we’ll prepare it separately.
        - target: Dat kunnen we niet garanderen.
          meaning: We can’t guarantee that.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Wilt u het even navragen bij de kok?
      english: Could you check with the chef?
      responses:
        - target: Ja, ik ben zo terug.
          meaning: Yes, I’ll be right back.
        - target: De kok weet het ook niet zeker.
          meaning: The chef isn’t sure either.
  Gluten:
    coeliac-disease-eat:
      dietaryRestriction: coeliac
      target: Ik heb coeliakie en mag geen tarwe, rogge, gerst, haver of spelt. Is dit glutenvrij, dus ook zonder sporen van gluten?
      english: I have coeliac disease and can’t eat wheat, rye, barley, oats or spelt. Is this gluten-free, with no traces at all?
      responses:
        - target: Er zitten geen gluten in, ook geen sporen.
          meaning: There’s no gluten in it, not even traces.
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
      target: Ik ben ernstig allergisch voor pinda’s. Zit hier pinda in, al zijn het maar sporen?
      english: I have a severe peanut allergy. Is there any peanut in this, even traces?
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
      target: Ik ben allergisch voor noten, zoals amandelen, hazelnoten en walnoten. Zitten die hierin, al zijn het maar sporen?
      english: I’m allergic to tree nuts, such as almonds, hazelnuts and walnuts. Are there any in this, even traces?
      responses:
        - target: Hier zitten geen noten in, ook geen sporen.
          meaning: There are no nuts in this, not even traces.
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
      target: Ik ben allergisch voor melk, ook voor boter, room en kaas. Zit hier melk in, al zijn het maar sporen?
      english: I’m allergic to milk, including butter, cream and cheese. Is there milk in this, even traces?
      responses:
        - target: Er zit geen enkel melkproduct in, ook geen sporen.
          meaning: There’s no dairy in it at all, not even traces.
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
      target: Ik ben allergisch voor eieren. Is dit zonder ei, dus ook zonder sporen van ei?
      english: I’m allergic to eggs. Is this egg-free, with no traces at all?
      responses:
        - target: Er zit geen ei in, ook geen sporen.
          meaning: There’s no egg in it, not even traces.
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
      target: Ik ben allergisch voor vis. Zit er vis in dit gerecht, al zijn het maar sporen?
      english: I’m allergic to fish. Is there fish in this dish, even traces?
      responses:
        - target: Er zit geen vis in, ook geen sporen.
          meaning: There’s no fish in it, not even traces.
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
      target: Ik ben allergisch voor schaaldieren en weekdieren, zoals garnalen, mosselen, inktvis en octopus. Zitten die erin, al zijn het maar
        sporen?
      english: I’m allergic to shellfish, such as prawns, mussels, squid and octopus. Are there any in it, even traces?
      responses:
        - target: Er zitten geen schaaldieren, schelpdieren, inktvis of andere weekdieren in, ook geen sporen.
          meaning: There’s no shellfish, squid or other mollusc in it, not even traces.
          suitability: unknown
        - target: Er zitten schaaldieren of weekdieren in.
          meaning: It contains shellfish.
          suitability: unsuitable
        - target: Ik weet niet wat er in de bouillon zit.
          meaning: I don’t know what’s in the stock.
          suitability: unknown
    come-shrimp-paste:
      dietaryRestriction: shellfish
      target: Zit er trassi, kroepoek of oestersaus bij?
      english: Does it come with shrimp paste, prawn crackers or oyster sauce?
      responses:
        - target: Er zitten helemaal geen schaaldieren of weekdieren in, ook geen inktvis of octopus.
          meaning: There’s no shellfish in it at all, and no squid or octopus.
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
      target: Ik ben allergisch voor sesam. Zit hier sesamzaad of sesamolie in, al zijn het maar sporen?
      english: I’m allergic to sesame. Does this contain sesame seeds or sesame oil, even traces?
      responses:
        - target: Er zit geen sesam in, ook geen sporen.
          meaning: There’s no sesame in it, not even traces.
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
      target: Ik ben allergisch voor soja. Is dit zonder soja, dus ook zonder sporen van soja?
      english: I’m allergic to soya. Is this soya-free, with no traces at all?
      responses:
        - target: Er zit geen soja in, ook geen sporen.
          meaning: There’s no soya in it, not even traces.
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
