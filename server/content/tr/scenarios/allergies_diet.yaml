note: >-
  Show the statement before you order, and ask the waiter to check with the cook. “Fıstık” alone can mean
  pistachio, pine nut or peanut, so name the one you mean. Bulgur is wheat, tahin is sesame, and rice
  and soups often contain butter or meat stock.
sections:
  Gluten:
    coeliac-disease-cant-eat:
      dietaryRestriction: coeliac
      target: Çölyak hastasıyım. Buğday, arpa ve çavdar yiyemem. Bunda gluten var mı?
      english: I have coeliac disease. I can’t eat wheat, barley or rye. Is there gluten in this?
      responses:
        - target: Bunda gluten yok.
          meaning: There’s no gluten in this.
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
  Nuts and seeds:
    severe-peanut-allergy-any:
      dietaryRestriction: peanuts
      target: Yer fıstığına ciddi alerjim var. Bunda yer fıstığı var mı?
      english: I have a severe peanut allergy. Is there any peanut in this?
      responses:
        - target: Bunda yer fıstığı yok.
          meaning: There’s no peanut in this.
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
      target: Ceviz, fındık, badem, Antep fıstığı gibi kuruyemişlere ciddi alerjim var. Bunda var mı?
      english: I’m severely allergic to nuts such as walnuts, hazelnuts, almonds and pistachios. Are there
        any in this?
      responses:
        - target: Hiç kuruyemiş yok.
          meaning: There are no nuts at all.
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
      target: Susama ve tahine ciddi alerjim var. Bunda susam veya tahin var mı?
      english: I’m severely allergic to sesame and tahini. Is there any in this?
      responses:
        - target: Susam da tahin de yok.
          meaning: There’s no sesame or tahini.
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
      target: Süt ürünlerine alerjim var. Bunda süt, yoğurt, peynir veya tereyağı var mı?
      english: I’m allergic to dairy. Is there milk, yoghurt, cheese or butter in this?
      responses:
        - target: Hiç süt ürünü yok.
          meaning: There’s no dairy at all.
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
      target: Yumurtaya alerjim var. Bunda yumurta var mı?
      english: I’m allergic to egg. Is there egg in this?
      responses:
        - target: Bunda yumurta yok.
          meaning: There’s no egg in this.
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
      target: Soyaya alerjim var. Bunda soya var mı?
      english: I’m allergic to soya. Is there soya in this?
      responses:
        - target: Bunda soya yok.
          meaning: There’s no soya in this.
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
  Seafood:
    allergic-fish-fish-or:
      dietaryRestriction: fish
      target: Balığa alerjim var. Bunda balık veya balık suyu var mı?
      english: I’m allergic to fish. Is there fish or fish stock in this?
      responses:
        - target: Bunda hiç balık yok.
          meaning: There’s no fish at all in this.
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
      target: Karides, yengeç, midye ve kalamar gibi deniz ürünlerine alerjim var. Bunda var mı?
      english: I’m allergic to shellfish such as prawns, crab, mussels and squid. Is there any in this?
      responses:
        - target: Hiç deniz ürünü yok.
          meaning: There’s no seafood at all.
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
