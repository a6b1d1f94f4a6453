note: >-
  Show the statement before you order, and ask the waiter to check with the cook. “Fıstık” alone can mean pistachio, pine nut or peanut, so
  name the one you mean. Bulgur is wheat, tahin is sesame, and rice and soups often contain butter or meat stock.
sections:
  Any allergy:
    even-trace-dangerous:
      target: Çok az miktarı bile benim için tehlikeli.
      english: Even a trace is dangerous for me.
      responses:
        - target: Mutfağı uyarıyorum.
          meaning: I’ll warn the kitchen.
        - target: O zaman burada yemeyin.
          meaning: Then don’t eat here.
    show-cook:
      target: Bunu aşçıya gösterir misiniz?
      english: Would you show this to the cook?
      responses:
        - target: Telefonu alabilir miyim?
          meaning: May I take the phone?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: Ben de geleyim.
              english: I’ll come with you.
        - target: Kendisini çağırayım.
          meaning: I’ll call the cook over.
    anyone-allergy:
      speakerRole: staff
      target: Alerjisi olan var mı?
      english: Does anyone have an allergy?
      responses:
        - target: Benim var, göstereyim.
          meaning: I do; let me show you.
        - target: Hayır, kimsenin alerjisi yok.
          meaning: No, nobody has an allergy.
        - target: Ciddi {food} alerjim var.
          meaning: I have a severe allergy to {food}.
          slots: {food: food}
    state-food-allergy:
      intent: state_food_allergy
      target: Ciddi {food} alerjim var. Bunda eser miktarda bile olsa var mı?
      english: I have a severe allergy to {food}. Does this contain any, even traces?
      slots: {food: food}
      responses:
        - target: Yok, eser miktarda bile yok.
          meaning: It has none, not even traces.
        - target: Var ya da bulaşmış olabilir, yemeyin.
          meaning: It has some, or may have traces; don’t eat it.
        - target: Emin değilim, ustaya sorayım.
          meaning: I’m not sure; I’ll ask the chef.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Çocuğumun ciddi {food} alerjisi var. Bunda eser miktarda bile olsa var mı?
      english: My child has a severe allergy to {food}. Does this contain any, even traces?
      slots: {food: food=egg}
      responses:
        - target: Yok, eser miktarda bile yok.
          meaning: It has none, not even traces.
        - target: Var ya da bulaşmış olabilir, yedirmeyin.
          meaning: It has some, or may have traces; don’t give it to your child.
        - target: Emin değilim, mutfağa sorayım.
          meaning: I’m not sure; I’ll ask the kitchen.
    ask-allergen-list:
      intent: ask_allergen_list
      target: Alerjen listesini görebilir miyim?
      english: May I see the allergen list?
      responses:
        - target: Tabii, hemen getiriyorum.
          meaning: Of course, I’ll bring it now.
        - target: Listemiz yok, ustaya sorayım.
          meaning: We have no list; I’ll ask the chef.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Bu yemeğin içinde neler var?
      english: What’s in this dish?
      responses:
        - target: Malzemeleri size yazayım.
          meaning: I’ll write down the ingredients for you.
        - target: Tam bilmiyorum, mutfağa sorayım.
          meaning: I don’t know exactly; I’ll ask the kitchen.
    ask-contains-food:
      intent: ask_contains_food
      target: Bunun içinde {food} var mı?
      english: Does this contain {food}?
      slots: {food: contained_food}
      responses:
        - target: Evet, var.
          meaning: Yes, it does.
        - target: Tarifinde yok.
          meaning: It isn’t in the recipe.
        - target: Emin değilim, sorayım.
          meaning: I’m not sure; I’ll ask.
    state-food-intolerance:
      intent: state_food_intolerance
      target: '{food} intoleransım var.'
      english: I have an intolerance to {food}.
      slots: {food: food=onion}
      responses:
        - target: Mutfağa bildiriyorum.
          meaning: I’ll tell the kitchen.
        - target: O zaman bunu almayın, içinde var.
          meaning: Then don’t have this; it contains some.
    state-food-avoided:
      intent: state_food_avoided
      target: '{food} tüketmiyorum.'
      english: I don’t eat {food}.
      slots: {food: food=pork}
      responses:
        - target: Tamam, ona göre bir şey önereyim.
          meaning: OK, I’ll suggest something with that in mind.
        - target: Bunun içinde var, başka bir şey seçin.
          meaning: This has some in it; choose something else.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Temiz tava, kesme tahtası ve mutfak gereçleri kullanabilir misiniz?
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Tabii, ayrı hazırlarız.
          meaning: Of course, we’ll prepare it separately.
        - target: Mutfak küçük, garanti veremem.
          meaning: The kitchen is small; I can’t guarantee it.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Aşçıya sorar mısınız?
      english: Could you check with the chef?
      responses:
        - target: Hemen sorup geliyorum.
          meaning: I’ll go and ask now.
        - target: Usta şu an yok, emin olamam.
          meaning: The chef isn’t here, so I can’t be sure.
  Gluten:
    coeliac-disease-cant-eat:
      dietaryRestriction: coeliac
      target: Çölyak hastasıyım. Buğday, arpa, çavdar ve yulaf yiyemem. Bunda eser miktarda bile olsa gluten var mı?
      english: I have coeliac disease. I can’t eat wheat, barley, rye or oats. Is there gluten in this, even traces?
      responses:
        - target: Bunda gluten yok, eser miktarda bile yok.
          meaning: There’s no gluten in this, not even traces.
          suitability: unknown
        - target: İçinde un var, yemeyin.
          meaning: It has flour in it; don’t eat it.
          suitability: unsuitable
        - target: Emin değilim, sorayım.
          meaning: I’m not sure; I’ll ask.
          suitability: unknown
    cook-separately-without-touching:
      dietaryRestriction: coeliac
      target: Ekmeğe ve una değdirmeden, ayrı bir yerde pişirebilir misiniz?
      english: Can you cook it separately, without letting it touch bread or flour?
      responses:
        - target: Ayrı, temiz bir tavada yaparız.
          meaning: We’ll use a separate, clean pan.
          suitability: unknown
        - target: Her şey ekmeğe değiyor.
          meaning: Everything touches bread.
          suitability: unsuitable
        - target: Ustaya sormam lazım.
          meaning: I need to ask the chef.
          suitability: unknown
    contain-bulgur-vermicelli-semolina:
      dietaryRestriction: coeliac
      target: İçinde bulgur, şehriye, irmik, galeta unu veya ekmek içi var mı?
      english: Does it contain bulgur, vermicelli, semolina, breadcrumbs or bread?
      responses:
        - target: Hiçbiri yok, glutensiz.
          meaning: None of them; it’s gluten-free.
          suitability: unknown
        - target: İçinde bulgur var.
          meaning: It contains bulgur.
          suitability: unsuitable
        - target: Hazır geliyor, bilmiyorum.
          meaning: It comes ready-made; I don’t know.
          suitability: unknown
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Glutensiz yemeğiniz var mı?
      english: Do you have gluten-free dishes?
      responses:
        - target: Birkaç tane var ama aynı mutfakta pişiyor.
          meaning: There are a few, but they’re cooked in the same kitchen.
        - target: Maalesef yok.
          meaning: I’m afraid not.
  Nuts and seeds:
    severe-peanut-allergy-any:
      dietaryRestriction: peanuts
      target: Yer fıstığına ciddi alerjim var. Bunda eser miktarda bile olsa yer fıstığı var mı?
      english: I have a severe peanut allergy. Is there any peanut in this, even traces?
      responses:
        - target: Bunda yer fıstığı yok, eser miktarda bile yok.
          meaning: There’s no peanut in this, not even traces.
          suitability: unknown
        - target: İçinde yer fıstığı var.
          meaning: It contains peanuts.
          suitability: unsuitable
        - target: Bilmiyorum, mutfağa sorayım.
          meaning: I don’t know; I’ll ask the kitchen.
          suitability: unknown
    peanuts-or-peanut-oil:
      dietaryRestriction: peanuts
      target: Buna yer fıstığı veya yer fıstığı yağı bulaşmış olabilir mi?
      english: Could peanuts or peanut oil have got into this?
      responses:
        - target: Mutfağa yer fıstığı hiç girmiyor.
          meaning: Peanuts never enter the kitchen.
          suitability: unknown
        - target: Aynı yerde kullanıyoruz, yemeyin.
          meaning: We use them in the same place; don’t eat it.
          suitability: unsuitable
        - target: Garanti veremem.
          meaning: I can’t guarantee it.
          suitability: unknown
    severely-allergic-nuts-such:
      dietaryRestriction: tree_nuts
      target: Ceviz, fındık, badem, Antep fıstığı gibi kuruyemişlere ciddi alerjim var. Bunda eser miktarda bile olsa var mı?
      english: I’m severely allergic to nuts such as walnuts, hazelnuts, almonds and pistachios. Are there any in this, even traces?
      responses:
        - target: Hiç kuruyemiş yok, eser miktarda bile yok.
          meaning: There are no nuts at all, not even traces.
          suitability: unknown
        - target: İçinde ceviz var.
          meaning: It contains walnuts.
          suitability: unsuitable
        - target: Emin değilim, ustaya sorayım.
          meaning: I’m not sure; I’ll ask the chef.
          suitability: unknown
    pine-nuts-or-ground:
      dietaryRestriction: tree_nuts
      target: İçinde veya üstünde çam fıstığı ya da toz Antep fıstığı var mı?
      english: Are there pine nuts or ground pistachio in it or on it?
      responses:
        - target: Hiçbir kuruyemiş yok.
          meaning: There are no nuts of any kind.
          suitability: unknown
        - target: Çam fıstığı var.
          meaning: It has pine nuts.
          suitability: unsuitable
        - target: İçinde ne var, bilmiyorum.
          meaning: I don’t know what’s in it.
          suitability: unknown
    severely-allergic-sesame-tahini:
      dietaryRestriction: sesame
      target: Susama ve tahine ciddi alerjim var. Bunda eser miktarda bile olsa susam veya tahin var mı?
      english: I’m severely allergic to sesame and tahini. Is there any in this, even traces?
      responses:
        - target: Susam da tahin de yok, eser miktarda bile yok.
          meaning: There’s no sesame or tahini, not even traces.
          suitability: unknown
        - target: İçinde tahin var.
          meaning: It contains tahini.
          suitability: unsuitable
        - target: Sosu sormam lazım.
          meaning: I need to ask about the sauce.
          suitability: unknown
    was-baked-same-tray:
      dietaryRestriction: sesame
      target: Susamlı ürünlerle aynı tepside mi pişti?
      english: Was it baked on the same tray as things with sesame?
      responses:
        - target: Ayrı pişti, susam değmedi.
          meaning: It was baked apart and touched no sesame.
          suitability: unknown
        - target: Aynı tepside pişti.
          meaning: It was baked on the same tray.
          suitability: unsuitable
        - target: Dışarıdan geliyor, bilemem.
          meaning: It’s bought in; I can’t tell.
          suitability: unknown
  Milk, egg and soy:
    allergic-dairy-milk-yoghurt:
      dietaryRestriction: milk
      target: Süt ürünlerine alerjim var. Bunda eser miktarda bile olsa süt, yoğurt, peynir veya tereyağı var mı?
      english: I’m allergic to dairy. Is there milk, yoghurt, cheese or butter in this, even traces?
      responses:
        - target: Hiç süt ürünü yok, eser miktarda bile yok.
          meaning: There’s no dairy at all, not even traces.
          suitability: unknown
        - target: İçinde yoğurt var.
          meaning: It contains yoghurt.
          suitability: unsuitable
        - target: Emin değilim, sorayım.
          meaning: I’m not sure; I’ll ask.
          suitability: unknown
    cook-with-butter-or:
      dietaryRestriction: milk
      target: Pişirirken tereyağı veya yoğurtlu sos kullanıyor musunuz?
      english: Do you cook it with butter or a yoghurt sauce?
      responses:
        - target: Süt ürünü yok, sadece zeytinyağı.
          meaning: No dairy, only olive oil.
          suitability: unknown
        - target: Tereyağı kullanıyoruz.
          meaning: We use butter.
          suitability: unsuitable
        - target: Ustaya sormam lazım.
          meaning: I need to ask the chef.
          suitability: unknown
    allergic-egg-egg:
      dietaryRestriction: egg
      target: Yumurtaya alerjim var. Bunda eser miktarda bile olsa yumurta var mı?
      english: I’m allergic to egg. Is there egg in this, even traces?
      responses:
        - target: Bunda yumurta yok, eser miktarda bile yok.
          meaning: There’s no egg in this, not even traces.
          suitability: unknown
        - target: Hamurunda yumurta var.
          meaning: There’s egg in the dough.
          suitability: unsuitable
        - target: Bilmiyorum, sorayım.
          meaning: I don’t know; I’ll ask.
          suitability: unknown
    glazed-with-egg-or:
      dietaryRestriction: egg
      target: Üstüne yumurta sürüldü mü? İçinde mayonez var mı?
      english: Is it glazed with egg? Is there mayonnaise in it?
      responses:
        - target: Yumurta da mayonez de yok.
          meaning: There’s no egg or mayonnaise.
          suitability: unknown
        - target: Üstüne yumurta sürdük.
          meaning: We glazed it with egg.
          suitability: unsuitable
        - target: Hazır geliyor, emin değilim.
          meaning: It comes ready-made; I’m not sure.
          suitability: unknown
    allergic-soya-soya:
      dietaryRestriction: soy
      target: Soyaya alerjim var. Bunda eser miktarda bile olsa soya var mı?
      english: I’m allergic to soya. Is there soya in this, even traces?
      responses:
        - target: Bunda soya yok, eser miktarda bile yok.
          meaning: There’s no soya in this, not even traces.
          suitability: unknown
        - target: İçinde soya sosu var.
          meaning: It contains soy sauce.
          suitability: unsuitable
        - target: Etikete bakmam lazım.
          meaning: I need to check the label.
          suitability: unknown
    use-soya-oil-soya:
      dietaryRestriction: soy
      target: Soya yağı, soya unu veya soya kıyması kullanıyor musunuz?
      english: Do you use soya oil, soya flour or soya mince?
      responses:
        - target: Hiç soya kullanmıyoruz.
          meaning: We use no soya at all.
          suitability: unknown
        - target: Yağın içinde soya var.
          meaning: There’s soya in the oil.
          suitability: unsuitable
        - target: Emin değilim.
          meaning: I’m not sure.
          suitability: unknown
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Laktozsuz bir şeyiniz var mı?
      english: Do you have anything lactose-free?
      responses:
        - target: Laktozsuz sütümüz var.
          meaning: We have lactose-free milk.
        - target: Emin değilim, mutfağa sorayım.
          meaning: I’m not sure; I’ll ask the kitchen.
  Seafood:
    allergic-fish-fish-or:
      dietaryRestriction: fish
      target: Balığa alerjim var. Bunda eser miktarda bile olsa balık veya balık suyu var mı?
      english: I’m allergic to fish. Is there fish or fish stock in this, even traces?
      responses:
        - target: Bunda hiç balık yok, eser miktarda bile yok.
          meaning: There’s no fish at all in this, not even traces.
          suitability: unknown
        - target: İçinde hamsi var.
          meaning: It contains anchovy.
          suitability: unsuitable
        - target: Mutfağa sormam lazım.
          meaning: I need to ask the kitchen.
          suitability: unknown
    cooked-same-oil-or:
      dietaryRestriction: fish
      target: Balıkla aynı yağda veya aynı ızgarada mı pişiyor?
      english: Is it cooked in the same oil or on the same grill as fish?
      responses:
        - target: Ayrı pişiyor, balık değmiyor.
          meaning: It’s cooked apart and touches no fish.
          suitability: unknown
        - target: Aynı yağda pişiyor.
          meaning: It’s cooked in the same oil.
          suitability: unsuitable
        - target: Bilmiyorum, bakayım.
          meaning: I don’t know; I’ll check.
          suitability: unknown
    allergic-shellfish-such-as:
      dietaryRestriction: shellfish
      target: Karides, yengeç, midye, kalamar ve ahtapot gibi deniz ürünlerine alerjim var. Bunda eser miktarda bile olsa var mı?
      english: I’m allergic to shellfish such as prawns, crab, mussels, squid and octopus. Is there any in this, even traces?
      responses:
        - target: Hiç deniz ürünü yok, eser miktarda bile yok.
          meaning: There’s no seafood at all, not even traces.
          suitability: unknown
        - target: İçinde karides var.
          meaning: It contains prawns.
          suitability: unsuitable
        - target: Emin değilim, sorayım.
          meaning: I’m not sure; I’ll ask.
          suitability: unknown
    fry-mussels-prawns-or:
      dietaryRestriction: shellfish
      target: Aynı yağda midye, karides veya kalamar kızartıyor musunuz?
      english: Do you fry mussels, prawns or squid in the same oil?
      responses:
        - target: Onların yağı ayrı.
          meaning: They have separate oil.
          suitability: unknown
        - target: Hepsi aynı yağda.
          meaning: It all goes in the same oil.
          suitability: unsuitable
        - target: Garanti veremem.
          meaning: I can’t guarantee it.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian-dont-eat-meat:
      dietaryRestriction: vegetarian
      target: Vejetaryenim. Et, tavuk ve balık yemiyorum. Bu bana uygun mu?
      english: I’m vegetarian. I don’t eat meat, chicken or fish. Is this suitable?
      responses:
        - target: Uygun, sadece sebze.
          meaning: It’s suitable, just vegetables.
          suitability: unknown
        - target: İçinde kıyma var.
          meaning: It contains mince.
          suitability: unsuitable
        - target: Ustaya sorayım.
          meaning: I’ll ask the chef.
          suitability: unknown
    meat-or-chicken-stock:
      dietaryRestriction: vegetarian
      target: Bunda et suyu veya tavuk suyu var mı?
      english: Is there meat or chicken stock in this?
      responses:
        - target: İkisi de yok, sadece suyla pişti.
          meaning: Neither; it’s cooked in plain water.
          suitability: unknown
        - target: Tavuk suyuyla yapıyoruz.
          meaning: We make it with chicken stock.
          suitability: unsuitable
        - target: Bilmiyorum, sorayım.
          meaning: I don’t know; I’ll ask.
          suitability: unknown
    chicken-breast-or-gelatine:
      dietaryRestriction: vegetarian
      target: Bu tatlıda tavuk göğsü veya jelatin var mı?
      english: Is there chicken breast or gelatine in this dessert?
      responses:
        - target: İkisi de yok.
          meaning: It has neither.
          suitability: unknown
        - target: İçinde tavuk var.
          meaning: It contains chicken.
          suitability: unsuitable
        - target: Jelatinden emin değilim.
          meaning: I’m not sure about gelatine.
          suitability: unknown
    vegan-dont-eat-meat:
      dietaryRestriction: vegan
      target: Veganım. Et, balık, süt ürünü, yumurta ve bal yemiyorum. Bu uygun mu?
      english: I’m vegan. I don’t eat meat, fish, dairy, egg or honey. Is this suitable?
      responses:
        - target: Uygun, tamamen bitkisel.
          meaning: It’s suitable, entirely plant-based.
          suitability: unknown
        - target: İçinde tereyağı var.
          meaning: It contains butter.
          suitability: unsuitable
        - target: Mutfağa sorayım.
          meaning: I’ll ask the kitchen.
          suitability: unknown
    make-with-just-olive:
      dietaryRestriction: vegan
      target: Hayvansal ürün olmadan, sadece zeytinyağıyla yapabilir misiniz?
      english: Can you make it with just olive oil and no animal products?
      responses:
        - target: Tamamen bitkisel yaparız.
          meaning: We’ll make it entirely plant-based.
          suitability: unknown
        - target: Olmaz, tereyağıyla pişirdik.
          meaning: We can’t; it was cooked in butter.
          suitability: unsuitable
        - target: Ustaya sormam lazım.
          meaning: I need to ask the chef.
          suitability: unknown
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Vejetaryen yemeğiniz var mı?
      english: Do you have vegetarian dishes?
      responses:
        - target: Zeytinyağlılar ve peynirli pide var.
          meaning: There are olive-oil vegetables and cheese pide.
        - target: Maalesef hepsinde et ya da et suyu var.
          meaning: I’m afraid they all have meat or meat stock.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Vegan yemeğiniz var mı?
      english: Do you have vegan dishes?
      responses:
        - target: Zeytinyağlılarımız var, göstereyim.
          meaning: We have olive-oil vegetables; I’ll show you.
        - target: Sadece salata yapabiliriz.
          meaning: We can only do a salad.
  Halal and kosher:
    only-eat-halal-meat:
      dietaryRestriction: halal
      target: Sadece helal yiyorum. Bu et helal mi?
      english: I only eat halal. Is this meat halal?
      responses:
        - target: Bütün etlerimiz helal.
          meaning: All our meat is halal.
          suitability: unknown
        - target: Bu et helal değil.
          meaning: This meat isn’t halal.
          suitability: unsuitable
        - target: İthal, emin değilim.
          meaning: It’s imported; I’m not sure.
          suitability: unknown
    contain-alcohol-or-any:
      dietaryRestriction: halal
      target: İçinde alkol veya domuz ürünü var mı?
      english: Does it contain alcohol or any pork product?
      responses:
        - target: Alkol de domuz da yok.
          meaning: There’s no alcohol or pork.
          suitability: unknown
        - target: Sosunda şarap var.
          meaning: There’s wine in the sauce.
          suitability: unsuitable
        - target: Etikete bakmam lazım.
          meaning: I need to check the label.
          suitability: unknown
    only-eat-kosher-certified:
      dietaryRestriction: kosher
      target: Sadece koşer yiyorum. Bunun koşer sertifikası var mı?
      english: I only eat kosher. Is this certified kosher?
      responses:
        - target: Koşer sertifikası var.
          meaning: It’s certified kosher.
          suitability: unknown
        - target: Bu koşer değil.
          meaning: This isn’t kosher.
          suitability: unsuitable
        - target: Bilmiyorum, sorayım.
          meaning: I don’t know; I’ll ask.
          suitability: unknown
    anything-kosher-sealed-pack:
      dietaryRestriction: kosher
      target: Kapalı pakette koşer bir ürün var mı?
      english: Is there anything kosher in a sealed pack?
      responses:
        - target: Bu koşer, paketi de açılmamış.
          meaning: This is kosher, and the pack is unopened.
          suitability: unknown
        - target: Koşer ürünümüz yok.
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: Etiketlere bakmam lazım.
          meaning: I need to check the labels.
          suitability: unknown
    ask-halal-options:
      intent: ask_halal_options
      target: Yemekleriniz helal mi?
      english: Is your food halal?
      responses:
        - target: Evet, hepsi helal.
          meaning: Yes, it’s all halal.
        - target: Etler helal ama bazı soslarda şarap var.
          meaning: The meat is halal, but some sauces have wine.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Koşer yemeğiniz var mı?
      english: Do you have kosher food?
      responses:
        - target: Maalesef mutfağımız koşer değil.
          meaning: I’m afraid our kitchen isn’t kosher.
        - target: Önceden söylerseniz getirtebiliriz.
          meaning: We can order it in if you tell us in advance.
