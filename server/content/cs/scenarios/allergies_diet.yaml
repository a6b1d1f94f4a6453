note: >-
  Czech menus usually mark allergens with numbers: 1 gluten, 2 crustaceans, 3 egg, 4 fish, 5 peanuts, 6 soya, 7 milk, 8 nuts, 11 sesame and
  14 molluscs. Show your statement before ordering and ask for the cook if the answer is vague. Flour thickens most sauces, and lard or
  bacon can turn up even under the heading “bezmasá jídla”, meatless dishes.
sections:
  Before ordering:
    show-allergen-list:
      intent: ask_allergen_list
      target: Ukážete mi seznam alergenů?
      english: Could you show me the allergen list?
      responses:
        - target: Je na poslední straně.
          meaning: It’s on the last page.
        - target: Přinesu ho z kuchyně.
          meaning: I’ll fetch it from the kitchen.
    allergies:
      speakerRole: staff
      target: Máte nějakou alergii?
      english: Do you have any allergies?
      responses:
        - target: Ano, vážnou. Přečtěte si tohle.
          meaning: Yes, a serious one. Please read this.
        - target: Nemám žádnou.
          meaning: I have none.
        - target: Ano, {food}.
          meaning: Yes, {food}.
          slots: {food: to_food}
    show-cook:
      target: Ukažte to prosím kuchaři.
      english: Please show this to the cook.
      responses:
        - target: Hned za ním zajdu.
          meaning: I’ll go to him now.
        - target: Kuchař za vámi přijde.
          meaning: The cook will come to you.
    may-see-packet-ingredients:
      target: Můžu vidět obal se složením?
      english: May I see the packet with the ingredients?
      responses:
        - target: Hned ho donesu.
          meaning: I’ll bring it now.
        - target: Obal už nemáme.
          meaning: We no longer have the packet.
    state-food-allergy:
      intent: state_food_allergy
      target: Mám silnou alergii {food}. Obsahuje tohle jídlo tuto složku, třeba jen ve stopovém množství?
      english: I have a severe allergy {food}. Does this dish contain any, even traces?
      slots: {food: to_food}
      responses:
        - target: Neobsahuje, ani ve stopovém množství.
          meaning: It doesn’t, not even traces.
        - target: Obsahuje nebo může obsahovat, to nejezte.
          meaning: It does, or it may. Don’t eat it.
        - target: Nevím, zeptám se kuchaře.
          meaning: I don’t know. I’ll ask the cook.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Moje dítě má silnou alergii {food}. Obsahuje tohle jídlo tuto složku, třeba jen ve stopovém množství?
      english: My child has a severe allergy {food}. Does this dish contain any, even traces?
      slots: {food: to_food=egg}
      responses:
        - target: Neobsahuje, ani ve stopovém množství.
          meaning: It doesn’t, not even traces.
        - target: Obsahuje nebo může obsahovat, to dítěti nedávejte.
          meaning: It does, or it may. Don’t give it to your child.
        - target: Nevím, zeptám se kuchaře.
          meaning: I don’t know. I’ll ask the cook.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Co všechno je v tomhle jídle?
      english: What exactly is in this dish?
      responses:
        - target: Napíšu vám složení.
          meaning: I’ll write down the ingredients for you.
        - target: Přesně nevím, zeptám se v kuchyni.
          meaning: I’m not sure. I’ll ask in the kitchen.
    ask-contains-food:
      intent: ask_contains_food
      target: Obsahuje to {food}?
      english: Does this contain {food}?
      slots: {food: food}
      responses:
        - target: Ano, obsahuje.
          meaning: Yes, it does.
        - target: Podle receptu ne.
          meaning: Not according to the recipe.
        - target: Nevím, zjistím to.
          meaning: I don’t know. I’ll find out.
    state-food-intolerance:
      intent: state_food_intolerance
      target: Mám intoleranci {food}.
      english: I have an intolerance {food}.
      slots: {food: to_food=onion}
      responses:
        - target: Řeknu to v kuchyni.
          meaning: I’ll tell the kitchen.
        - target: Vadí vám i malé množství?
          meaning: Does even a small amount affect you?
          answers:
            - target: Ano, i malé množství.
              english: Yes, even a small amount.
            - target: Malé množství nevadí.
              english: A small amount is all right.
    state-food-avoided:
      intent: state_food_avoided
      target: Nejím nic, co obsahuje {food}.
      english: I don’t eat anything that contains {food}.
      slots: {food: food=pork}
      responses:
        - target: Ukážu vám, co si můžete dát.
          meaning: I’ll show you what you can have.
        - target: Tak tohle si nedávejte.
          meaning: Then don’t have this.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Můžete použít čisté pánve, prkénka a náčiní?
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Ano, připravíme to zvlášť.
          meaning: Yes, we’ll prepare it separately.
        - target: To bohužel nezaručíme.
          meaning: I’m afraid we can’t guarantee that.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Můžete to ověřit u kuchaře?
      english: Could you check with the chef?
      responses:
        - target: Jistě, hned jsem zpátky.
          meaning: Certainly, I’ll be right back.
        - target: Vaří se to jinde, takže to nezjistím.
          meaning: It’s cooked elsewhere, so I can’t find out.
  Gluten:
    coeliac-disease-gluten-meaning:
      dietaryRestriction: coeliac
      target: Mám celiakii a nesmím lepek, tedy pšenici, žito, ječmen ani oves. Je tohle jídlo úplně bez lepku, i bez stopového množství?
      english: I have coeliac disease and can’t have gluten, meaning wheat, rye, barley or oats. Is this dish free of gluten, even traces?
      responses:
        - target: Není v tom lepek, ani ve stopovém množství.
          meaning: It has no gluten, not even traces.
          suitability: unknown
        - target: Obsahuje lepek, to nejezte.
          meaning: It contains gluten. Don’t eat it.
          suitability: unsuitable
        - target: Nevím, jestli v tom je lepek.
          meaning: I don’t know whether it has gluten.
          suitability: unknown
    even-traces-gluten-harm:
      dietaryRestriction: coeliac
      target: Škodí mi i stopy lepku. Připravíte to zvlášť, v čistém nádobí a na čistém oleji?
      english: Even traces of gluten harm me. Will you prepare it separately, with clean pans and oil?
      responses:
        - target: Připravíme to odděleně, bez stop lepku.
          meaning: We’ll prepare it separately, with no trace of gluten.
          suitability: unknown
        - target: Odděleně to neumíme, mouka je všude.
          meaning: We can’t keep it separate. Flour is everywhere.
          suitability: unsuitable
        - target: Musím se zeptat v kuchyni.
          meaning: I need to ask in the kitchen.
          suitability: unknown
    flour-roux-beer-sauce:
      dietaryRestriction: coeliac
      target: Je v omáčce mouka, jíška nebo pivo?
      english: Is there flour, roux or beer in the sauce?
      responses:
        - target: Nic z toho, omáčka je bez lepku.
          meaning: None of those. The sauce is gluten-free.
          suitability: unknown
        - target: Je zahuštěná pšeničnou moukou.
          meaning: It’s thickened with wheat flour.
          suitability: unsuitable
        - target: Nevím, čím je zahuštěná.
          meaning: I don’t know what it’s thickened with.
          suitability: unknown
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      dietaryRestriction: coeliac
      target: Máte bezlepková jídla?
      english: Do you have gluten-free dishes?
      responses:
        - target: Některá jsou bez lepku, na stopy se zeptám.
          meaning: Some have no gluten. I’ll ask about traces.
          suitability: unknown
        - target: Nemáme, mouka je skoro ve všem.
          meaning: We don’t. There’s flour in nearly everything.
          suitability: unsuitable
  Peanuts and nuts:
    severe-peanut-allergy-peanuts:
      dietaryRestriction: peanuts
      target: Mám silnou alergii na arašídy. Jsou v tomhle jídle arašídy, třeba jen stopy?
      english: I have a severe peanut allergy. Are there peanuts in this dish, even traces?
      responses:
        - target: Žádné arašídy v tom nejsou, ani stopy.
          meaning: There are no peanuts in it, not even traces.
          suitability: unknown
        - target: Arašídy v tom jsou, to nejezte.
          meaning: It has peanuts. Don’t eat it.
          suitability: unsuitable
        - target: Nevím, jestli tam arašídy jsou.
          meaning: I don’t know whether it has peanuts.
          suitability: unknown
    come-into-contact-peanuts:
      dietaryRestriction: peanuts
      target: Může to přijít do styku s arašídy nebo arašídovým olejem?
      english: Could it come into contact with peanuts or peanut oil?
      responses:
        - target: Arašídy ani olej z nich vůbec nepoužíváme.
          meaning: We use no peanuts or peanut oil at all.
          suitability: unknown
        - target: Pracujeme s arašídy na stejném místě.
          meaning: We handle peanuts in the same place.
          suitability: unsuitable
        - target: Musím ověřit, jaký olej máme.
          meaning: I need to check which oil we have.
          suitability: unknown
    severe-nut-allergy-including:
      dietaryRestriction: tree_nuts
      target: Mám silnou alergii na ořechy, včetně vlašských a lískových ořechů i mandlí. Jsou v tom ořechy, třeba jen stopy?
      english: I have a severe nut allergy, including walnuts, hazelnuts and almonds. Are there nuts in this, even traces?
      responses:
        - target: Žádné ořechy v tom nejsou, ani stopy.
          meaning: There are no nuts in it, not even traces.
          suitability: unknown
        - target: Jsou v tom ořechy, to si nedávejte.
          meaning: It has nuts. Don’t have it.
          suitability: unsuitable
        - target: Nevím jistě, jestli tam ořechy jsou.
          meaning: I’m not sure whether it has nuts.
          suitability: unknown
    pastry-filling-ground-nuts:
      dietaryRestriction: tree_nuts
      target: Jsou v těstě nebo v náplni mleté ořechy, marcipán či jejich stopy?
      english: Does the pastry or filling have ground nuts, marzipan or traces of them?
      responses:
        - target: Nejsou v tom ani stopy ořechů.
          meaning: There isn’t even a trace of nuts.
          suitability: unknown
        - target: V těstě jsou mleté ořechy.
          meaning: There are ground nuts in the pastry.
          suitability: unsuitable
        - target: Nepečeme to tady, složení neznám.
          meaning: We don’t bake it here. I don’t know the ingredients.
          suitability: unknown
  Milk and egg:
    allergic-milk-including-butter:
      dietaryRestriction: milk
      target: Mám alergii na mléko, včetně másla, smetany a sýra. Je v tom něco mléčného, třeba jen stopy?
      english: I’m allergic to milk, including butter, cream and cheese. Is there any dairy in this, even traces?
      responses:
        - target: Nic mléčného v tom není, ani stopy.
          meaning: There’s no dairy in it, not even traces.
          suitability: unknown
        - target: Je v tom smetana, to nemůžete.
          meaning: It has cream. You can’t have it.
          suitability: unsuitable
        - target: Nevím, jestli tam mléko je.
          meaning: I don’t know whether it has milk.
          suitability: unknown
    milk-butter-side-dish:
      dietaryRestriction: milk
      target: Je v příloze mléko nebo máslo? Nestačí, že je bez laktózy.
      english: Is there milk or butter in the side dish? Lactose-free is not enough.
      responses:
        - target: Příloha je úplně bez mléka a másla.
          meaning: The side dish has no milk or butter at all.
          suitability: unknown
        - target: V knedlíku je mléko.
          meaning: There’s milk in the dumplings.
          suitability: unsuitable
        - target: Na přílohu se musím zeptat.
          meaning: I need to ask about the side dish.
          suitability: unknown
    allergic-eggs-dish-contain:
      dietaryRestriction: egg
      target: Mám alergii na vejce. Obsahuje tohle jídlo vejce, třeba jen stopy?
      english: I’m allergic to eggs. Does this dish contain egg, even traces?
      responses:
        - target: Vejce v tom není, ani stopy.
          meaning: There’s no egg in it, not even traces.
          suitability: unknown
        - target: Vejce v tom je, vyberte si něco jiného.
          meaning: It has egg. Choose something else.
          suitability: unsuitable
        - target: Nevím, jestli tam vejce je.
          meaning: I don’t know whether it has egg.
          suitability: unknown
    egg-dumplings-coating-sauce:
      dietaryRestriction: egg
      target: Je vejce v knedlíku, v trojobalu nebo v omáčce?
      english: Is there egg in the dumplings, breadcrumb coating or sauce?
      responses:
        - target: Vejce není v ničem z toho.
          meaning: There’s no egg in any of those.
          suitability: unknown
        - target: Do těsta i do trojobalu vejce dáváme.
          meaning: We put egg in both the dough and the coating.
          suitability: unsuitable
        - target: To musím ověřit u kuchaře.
          meaning: I need to check that with the cook.
          suitability: unknown
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      dietaryRestriction: lactose
      target: Máte něco bez laktózy?
      english: Do you have anything lactose-free?
      responses:
        - target: Něco by se našlo, ověřím to v kuchyni.
          meaning: There should be something. I’ll check with the kitchen.
          suitability: unknown
        - target: Dnes je ve všem mléko nebo smetana.
          meaning: Everything has milk or cream today.
          suitability: unsuitable
  Fish and shellfish:
    allergic-fish-fish-dish:
      dietaryRestriction: fish
      target: Mám alergii na ryby. Je v tomhle jídle ryba, třeba jen stopy?
      english: I’m allergic to fish. Is there fish in this dish, even traces?
      responses:
        - target: Žádná ryba v tom není, ani stopy.
          meaning: There’s no fish in it, not even traces.
          suitability: unknown
        - target: Je v tom ryba, to nejezte.
          meaning: It has fish. Don’t eat it.
          suitability: unsuitable
        - target: Nevím, jestli tam ryba je.
          meaning: I don’t know whether it has fish.
          suitability: unknown
    anchovies-fried-together-fish:
      dietaryRestriction: fish
      target: Jsou v tom ančovičky, nebo se to smaží společně s rybou?
      english: Does it have anchovies, or is it fried together with fish?
      responses:
        - target: Je to bez ančoviček a s rybou to nepřijde do styku.
          meaning: It has no anchovies and never touches fish.
          suitability: unknown
        - target: Smaží se to ve stejném oleji jako ryby.
          meaning: It’s fried in the same oil as fish.
          suitability: unsuitable
        - target: Nevím, musím to zjistit.
          meaning: I don’t know. I need to find out.
          suitability: unknown
    allergic-shellfish-such-as:
      dietaryRestriction: shellfish
      target: Mám alergii na korýše a měkkýše, třeba krevety, mušle, kalamáry a chobotnice. Jsou v tomhle jídle, třeba jen ve stopovém množství?
      english: I’m allergic to shellfish, such as prawns, mussels, squid and octopus. Are there any in this dish, even traces?
      responses:
        - target: Korýši ani měkkýši v tom nejsou, ani ve stopovém množství.
          meaning: It has no crustaceans or molluscs, not even traces.
          suitability: unknown
        - target: Jsou v tom krevety, to nemůžete.
          meaning: It has prawns. You can’t have it.
          suitability: unsuitable
        - target: Nevím, co přesně je ve vývaru.
          meaning: I don’t know exactly what’s in the stock.
          suitability: unknown
    use-oyster-sauce-same:
      dietaryRestriction: shellfish
      target: Používáte na to ústřicovou omáčku nebo stejnou pánev jako na krevety?
      english: Do you use oyster sauce for it, or the same pan as for prawns?
      responses:
        - target: Nic z mořských plodů v kuchyni nemáme.
          meaning: We have no seafood products in the kitchen.
          suitability: unknown
        - target: Dělá se to na stejné pánvi jako krevety.
          meaning: It’s cooked in the same pan as prawns.
          suitability: unsuitable
        - target: Složení omáčky musím ověřit.
          meaning: I need to check the sauce’s ingredients.
          suitability: unknown
  Sesame and soya:
    allergic-sesame-sesame-sesame:
      dietaryRestriction: sesame
      target: Mám alergii na sezam. Je v tom sezam nebo sezamový olej, třeba jen stopy?
      english: I’m allergic to sesame. Is there sesame or sesame oil in this, even traces?
      responses:
        - target: Žádný sezam v tom není, ani stopy.
          meaning: There’s no sesame in it, not even traces.
          suitability: unknown
        - target: Sezam v tom je, to nejezte.
          meaning: It has sesame. Don’t eat it.
          suitability: unsuitable
        - target: Nevím, jestli tam sezam je.
          meaning: I don’t know whether it has sesame.
          suitability: unknown
    sesame-bread-breadcrumbs:
      dietaryRestriction: sesame
      target: Může být sezam v pečivu nebo ve strouhance?
      english: Could there be sesame in the bread or breadcrumbs?
      responses:
        - target: Pečivo i strouhanka jsou bez sezamu.
          meaning: Both bread and breadcrumbs are sesame-free.
          suitability: unknown
        - target: V pečivu sezam je.
          meaning: There is sesame in the bread.
          suitability: unsuitable
        - target: Pečivo kupujeme, složení neznám.
          meaning: We buy the bread in. I don’t know the ingredients.
          suitability: unknown
    allergic-soya-dish-contain:
      dietaryRestriction: soy
      target: Mám alergii na sóju. Obsahuje tohle jídlo sóju, třeba jen stopy?
      english: I’m allergic to soya. Does this dish contain soya, even traces?
      responses:
        - target: Žádná sója v tom není, ani stopy.
          meaning: There’s no soya in it, not even traces.
          suitability: unknown
        - target: Je v tom sójová omáčka.
          meaning: It has soy sauce in it.
          suitability: unsuitable
        - target: Nevím, jestli tam sója je.
          meaning: I don’t know whether it has soya.
          suitability: unknown
    soya-protein-sausage-seasoning:
      dietaryRestriction: soy
      target: Je v uzenině nebo v koření sójová bílkovina?
      english: Is there soya protein in the sausage or seasoning?
      responses:
        - target: Podle obalu je obojí bez sóji.
          meaning: According to the packets, both are soya-free.
          suitability: unknown
        - target: Uzenina sóju obsahuje.
          meaning: The sausage contains soya.
          suitability: unsuitable
        - target: Nemám obal, takže nevím.
          meaning: I haven’t the packet, so I don’t know.
          suitability: unknown
  Vegetarian and vegan:
    don-eat-meat-sausage:
      dietaryRestriction: vegetarian
      target: Nejím maso, uzeniny ani ryby. Je tohle jídlo vegetariánské?
      english: I don’t eat meat, sausage or fish. Is this dish vegetarian?
      responses:
        - target: Je čistě vegetariánské.
          meaning: It’s fully vegetarian.
          suitability: unknown
        - target: Vegetariánské není, je v něm slanina.
          meaning: It isn’t vegetarian. It has bacon.
          suitability: unsuitable
        - target: Nevím, jestli je úplně bez masa.
          meaning: I don’t know whether it’s entirely meat-free.
          suitability: unknown
    lard-bacon-fat-meat:
      dietaryRestriction: vegetarian
      target: Je v tom sádlo, špek nebo masový vývar?
      english: Is there lard, bacon fat or meat stock in it?
      responses:
        - target: Není v tom sádlo, špek ani masový vývar.
          meaning: It has no lard, bacon fat or meat stock.
          suitability: unknown
        - target: Děláme to na sádle.
          meaning: We cook it in lard.
          suitability: unsuitable
        - target: Na vývar se musím zeptat.
          meaning: I need to ask about the stock.
          suitability: unknown
    eat-no-animal-products:
      dietaryRestriction: vegan
      target: Nejím nic živočišného, ani mléko, vejce nebo med. Je tohle jídlo veganské?
      english: I eat no animal products, including milk, eggs and honey. Is this dish vegan?
      responses:
        - target: Je čistě rostlinné.
          meaning: It’s entirely plant-based.
          suitability: unknown
        - target: Veganské není, je v něm máslo.
          meaning: It isn’t vegan. It has butter.
          suitability: unsuitable
        - target: Nevím, jestli je veganské.
          meaning: I don’t know whether it’s vegan.
          suitability: unknown
    make-vegan-oil-without:
      dietaryRestriction: vegan
      target: Uděláte to vegansky, na oleji a bez másla, sádla či sýra?
      english: Can you make it vegan, in oil and without butter, lard or cheese?
      responses:
        - target: Uděláme to celé vegansky.
          meaning: We’ll make the whole dish vegan.
          suitability: unknown
        - target: Vegansky to nejde, už je to hotové.
          meaning: It can’t be made vegan. It’s already cooked.
          suitability: unsuitable
        - target: Zeptám se, jestli to půjde.
          meaning: I’ll ask whether it’s possible.
          suitability: unknown
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      dietaryRestriction: vegetarian
      target: Máte vegetariánská jídla?
      english: Do you have vegetarian dishes?
      responses:
        - target: Máme smažený sýr a saláty.
          meaning: We have fried cheese and salads.
          suitability: unknown
        - target: Dnes je všechno s masem.
          meaning: Everything has meat today.
          suitability: unsuitable
    ask-vegan-options:
      intent: ask_vegan_options
      dietaryRestriction: vegan
      target: Máte veganská jídla?
      english: Do you have vegan dishes?
      responses:
        - target: Jedno ano, ukážu vám ho.
          meaning: One, yes. I’ll show you.
          suitability: unknown
        - target: Nic veganského nemáme.
          meaning: We have nothing vegan.
          suitability: unsuitable
  Halal and kosher:
    only-eat-halal-no:
      dietaryRestriction: halal
      target: Jím jen halal, bez vepřového a bez alkoholu. Je tohle jídlo halal?
      english: I only eat halal, with no pork or alcohol. Is this dish halal?
      responses:
        - target: Je halal, na maso máme certifikát.
          meaning: It’s halal. We have a certificate for the meat.
          suitability: unknown
        - target: Naše maso halal není.
          meaning: Our meat isn’t halal.
          suitability: unsuitable
        - target: Nevím, odkud maso je.
          meaning: I don’t know where the meat is from.
          suitability: unknown
    cook-pork-lard-beer:
      dietaryRestriction: halal
      target: Vaříte to s vepřovým sádlem, pivem nebo vínem?
      english: Do you cook it with pork lard, beer or wine?
      responses:
        - target: Je to bez vepřového i bez alkoholu.
          meaning: It has no pork and no alcohol.
          suitability: unknown
        - target: Je v tom sádlo a pivo.
          meaning: It has lard and beer in it.
          suitability: unsuitable
        - target: Recept neznám, zeptám se.
          meaning: I don’t know the recipe. I’ll ask.
          suitability: unknown
    only-eat-kosher-food:
      dietaryRestriction: kosher
      target: Jím jen košer. Má tohle jídlo košer certifikát?
      english: I only eat kosher. Is this food certified kosher?
      responses:
        - target: Je košer, tady je certifikát.
          meaning: It’s kosher. Here’s the certificate.
          suitability: unknown
        - target: Naše kuchyně košer není.
          meaning: Our kitchen isn’t kosher.
          suitability: unsuitable
        - target: O certifikátu nevím, zjistím to.
          meaning: I don’t know about a certificate. I’ll find out.
          suitability: unknown
    anything-sealed-pack-kosher:
      dietaryRestriction: kosher
      target: Máte něco v uzavřeném obalu s označením košer?
      english: Have you anything in a sealed pack with a kosher mark?
      responses:
        - target: Tohle je v uzavřeném obalu a má označení košer.
          meaning: This is sealed and marked kosher.
          suitability: unknown
        - target: Nic košer tu nemáme.
          meaning: We have nothing kosher here.
          suitability: unsuitable
        - target: Nevím, podívám se na obaly.
          meaning: I don’t know. I’ll look at the packets.
          suitability: unknown
    ask-halal-options:
      intent: ask_halal_options
      dietaryRestriction: halal
      target: Máte halal jídla?
      english: Do you have halal food?
      responses:
        - target: Zeptám se, jestli máme na maso certifikát.
          meaning: I’ll ask whether we have a certificate for the meat.
          suitability: unknown
        - target: Halal nevaříme.
          meaning: We don’t cook halal.
          suitability: unsuitable
    ask-kosher-options:
      intent: ask_kosher_options
      dietaryRestriction: kosher
      target: Máte košer jídla?
      english: Do you have kosher food?
      responses:
        - target: Možná něco baleného, podívám se.
          meaning: Perhaps something packaged. I’ll have a look.
          suitability: unknown
        - target: Košer nevaříme.
          meaning: We don’t cook kosher.
          suitability: unsuitable
