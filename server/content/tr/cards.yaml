healthTitle:
  target: Sağlık bilgileri
  english: Medical information
addressTitle:
  target: Adres
  english: Address
precaution:
  target: Lütfen temiz tava, kesme tahtası ve mutfak gereçleri kullanın.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Ciddi gıda alerjisi
      english: Severe food allergy
    statements:
      self:
        target: 'Ciddi alerjim var. Şunları içeren hiçbir şeyi yememeliyim ve içmemeliyim:'
        english: 'I have a severe allergy. I must not eat or drink anything containing:'
      son:
        target: 'Oğlumun ciddi alerjisi var. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My son has a severe allergy. He must not eat or drink anything containing:'
      daughter:
        target: 'Kızımın ciddi alerjisi var. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My daughter has a severe allergy. She must not eat or drink anything containing:'
      malePartner:
        target: 'Eşimin ciddi alerjisi var. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My partner has a severe allergy. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Eşimin ciddi alerjisi var. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My partner has a severe allergy. She must not eat or drink anything containing:'
  coeliac:
    title:
      target: Çölyak hastalığı
      english: Coeliac disease
    statements:
      self:
        target: 'Çölyak hastasıyım. Şunları içeren hiçbir şeyi yememeliyim ve içmemeliyim:'
        english: 'I have coeliac disease. I must not eat or drink anything containing:'
      son:
        target: 'Oğlum çölyak hastası. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My son has coeliac disease. He must not eat or drink anything containing:'
      daughter:
        target: 'Kızım çölyak hastası. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My daughter has coeliac disease. She must not eat or drink anything containing:'
      malePartner:
        target: 'Eşim çölyak hastası. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My partner has coeliac disease. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Eşim çölyak hastası. Şunları içeren hiçbir şeyi yememeli ve içmemeli:'
        english: 'My partner has coeliac disease. She must not eat or drink anything containing:'
  intolerance:
    title:
      target: Gıda intoleransı
      english: Food intolerance
    statements:
      self:
        target: 'Gıda intoleransım var. Şunlar bana dokunuyor:'
        english: 'I have a food intolerance. These make me ill:'
      son:
        target: 'Oğlumun gıda intoleransı var. Şunlar ona dokunuyor:'
        english: 'My son has a food intolerance. These make him ill:'
      daughter:
        target: 'Kızımın gıda intoleransı var. Şunlar ona dokunuyor:'
        english: 'My daughter has a food intolerance. These make her ill:'
      malePartner:
        target: 'Eşimin gıda intoleransı var. Şunlar ona dokunuyor:'
        english: 'My partner has a food intolerance. These make him ill:'
      femalePartner:
        target: 'Eşimin gıda intoleransı var. Şunlar ona dokunuyor:'
        english: 'My partner has a food intolerance. These make her ill:'
  diet:
    title:
      target: Beslenme tercihi
      english: Diet
    statements:
      self:
        target: 'Tercihim veya inancım gereği şunları yemiyorum ve içmiyorum:'
        english: 'By choice or belief, I do not eat or drink:'
      son:
        target: 'Oğlum, tercihi veya inancı gereği şunları yemiyor ve içmiyor:'
        english: 'By choice or belief, my son does not eat or drink:'
      daughter:
        target: 'Kızım, tercihi veya inancı gereği şunları yemiyor ve içmiyor:'
        english: 'By choice or belief, my daughter does not eat or drink:'
      malePartner:
        target: 'Eşim, tercihi veya inancı gereği şunları yemiyor ve içmiyor:'
        english: 'By choice or belief, my partner does not eat or drink:'
      femalePartner:
        target: 'Eşim, tercihi veya inancı gereği şunları yemiyor ve içmiyor:'
        english: 'By choice or belief, my partner does not eat or drink:'
  condition:
    title:
      target: Sağlık durumu
      english: Medical conditions
    statements:
      self:
        target: 'Sağlık durumumla ilgili bilmeniz gerekenler:'
        english: 'What you need to know about my health:'
      son:
        target: 'Oğlumun sağlık durumuyla ilgili bilmeniz gerekenler:'
        english: 'What you need to know about my son’s health:'
      daughter:
        target: 'Kızımın sağlık durumuyla ilgili bilmeniz gerekenler:'
        english: 'What you need to know about my daughter’s health:'
      malePartner:
        target: 'Eşimin sağlık durumuyla ilgili bilmeniz gerekenler:'
        english: 'What you need to know about my partner’s health:'
      femalePartner:
        target: 'Eşimin sağlık durumuyla ilgili bilmeniz gerekenler:'
        english: 'What you need to know about my partner’s health:'
  medicine:
    title:
      target: İlaçlar
      english: Medicines
    statements:
      self:
        target: 'Kullandığım ilaçlar:'
        english: 'The medicines I take:'
      son:
        target: 'Oğlumun kullandığı ilaçlar:'
        english: 'The medicines my son takes:'
      daughter:
        target: 'Kızımın kullandığı ilaçlar:'
        english: 'The medicines my daughter takes:'
      malePartner:
        target: 'Eşimin kullandığı ilaçlar:'
        english: 'The medicines my partner takes:'
      femalePartner:
        target: 'Eşimin kullandığı ilaçlar:'
        english: 'The medicines my partner takes:'
  medicineAllergy:
    title:
      target: İlaç alerjisi
      english: Allergy to medicines
    statements:
      self:
        target: 'Şunlara alerjim var, bana kesinlikle verilmemeli ve uygulanmamalı:'
        english: 'I am allergic to these, and they must never be given to me or used on me:'
      son:
        target: 'Oğlumun şunlara alerjisi var, ona kesinlikle verilmemeli ve uygulanmamalı:'
        english: 'My son is allergic to these, and they must never be given to him or used on him:'
      daughter:
        target: 'Kızımın şunlara alerjisi var, ona kesinlikle verilmemeli ve uygulanmamalı:'
        english: 'My daughter is allergic to these, and they must never be given to her or used on her:'
      malePartner:
        target: 'Eşimin şunlara alerjisi var, ona kesinlikle verilmemeli ve uygulanmamalı:'
        english: 'My partner is allergic to these, and they must never be given to him or used on him:'
      femalePartner:
        target: 'Eşimin şunlara alerjisi var, ona kesinlikle verilmemeli ve uygulanmamalı:'
        english: 'My partner is allergic to these, and they must never be given to her or used on her:'
  access:
    title:
      target: Erişilebilirlik ihtiyaçları
      english: Access needs
    statements:
      self:
        target: 'Erişilebilirlik ihtiyaçlarım:'
        english: 'My access needs:'
      son:
        target: 'Oğlumun erişilebilirlik ihtiyaçları:'
        english: 'My son’s access needs:'
      daughter:
        target: 'Kızımın erişilebilirlik ihtiyaçları:'
        english: 'My daughter’s access needs:'
      malePartner:
        target: 'Eşimin erişilebilirlik ihtiyaçları:'
        english: 'My partner’s access needs:'
      femalePartner:
        target: 'Eşimin erişilebilirlik ihtiyaçları:'
        english: 'My partner’s access needs:'
questions:
  allergy:
    target: Bu yemekte, eser miktarda bile olsa, bu karttakilerden herhangi biri var mı?
    english: Does this dish contain anything on this card, even traces?
    responses:
      - target: Hiçbiri yok, eser miktarda bile yok.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: En az biri var ya da olabilir.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Bilmiyorum, sorayım.
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: Bu yemekte bu karttakilerden herhangi biri var mı?
    english: Does this dish contain anything on this card?
    responses:
      - target: Hiçbiri yok.
        english: It contains none of them.
        suitability: suitable
      - target: En az biri var ya da olabilir.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Bilmiyorum, sorayım.
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: Herhangi bir ilaç vermeden veya tedavi uygulamadan önce lütfen bunların hepsini dikkate alın.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Anladım, hepsini dikkate alacağım.
        english: I understand. I’ll take it all into account.
      - target: Önce doktora danışmam gerekiyor.
        english: I need to consult a doctor first.
      - target: İlaç kutularını veya reçeteyi gösterin lütfen.
        english: Please show me the medicine packets or the prescription.
  access:
    target: Yardımcı olabilir misiniz?
    english: Can you help?
    responses:
      - target: Tabii, hemen yardımcı olayım.
        english: Of course, I’ll help right away.
      - target: Biraz bekleyin, bir görevli çağırıyorum.
        english: Wait a moment, I’m calling a member of staff.
      - target: Maalesef burada bunu sağlayamıyoruz.
        english: I’m afraid we can’t provide that here.
  address:
    target: Lütfen beni bu adrese götürün.
    english: Please take me to this address.
    responses:
      - target: Tamam, orayı biliyorum.
        english: OK, I know the place.
      - target: Haritada gösterin lütfen.
        english: Please show me on the map.
      - target: Kusura bakmayın, oraya gidemem.
        english: Sorry, I can’t go there.
items:
  gluten:
    target: gluten
    english: gluten
    detail:
      target: Buğday, arpa, çavdar ve yulaf. Un, ekmek, bulgur, irmik, şehriye, erişte, tarhana, yufka, galeta unu, soya sosu ve bira da buna dahil.
      english: Wheat, barley, rye and oats. This includes flour, bread, bulgur, semolina, vermicelli, noodles, tarhana, filo, breadcrumbs, soy sauce and beer.
  wheat:
    target: buğday
    english: wheat
    detail:
      target: Un, ekmek, bulgur, firik, irmik, şehriye, makarna, tarhana, yufka, kadayıf ve buğday nişastası dahil.
      english: Including flour, bread, bulgur, freekeh, semolina, vermicelli, pasta, tarhana, filo, shredded pastry and wheat starch.
  buckwheat:
    target: karabuğday
    english: buckwheat
    detail:
      target: Greçka ve karabuğday unu dahil. Glutensiz ürünlerde sık kullanılır.
      english: Including buckwheat groats and flour. It is often used in gluten-free products.
  peanuts:
    target: yer fıstığı
    english: peanuts
    detail:
      target: Yer fıstığı yağı, yer fıstığı ezmesi ve karışık çerez dahil. Tatlılarda ceviz veya Antep fıstığına karıştırılmış olabilir.
      english: Including peanut oil, peanut butter and mixed nuts. In sweets it may be mixed into the walnuts or pistachios.
  tree_nuts:
    target: sert kabuklu yemişler
    english: tree nuts
    detail:
      target: Ceviz, fındık, badem, Antep fıstığı, kaju, pekan cevizi, Brezilya cevizi, makademya ve çam fıstığı. Bunların ezmesi, yağı ve tozu da dahil.
      english: Walnuts, hazelnuts, almonds, pistachios, cashews, pecans, Brazil nuts, macadamias and pine nuts. Their pastes, oils and powders are included.
  walnut:
    target: ceviz
    english: walnuts
    detail:
      target: Baklava, muhammara, tarator ve içli köftede sık bulunur.
      english: Often found in baklava, muhammara, tarator sauce and stuffed bulgur balls.
  cashew:
    target: kaju
    english: cashews
    detail:
      target: Karışık çerezde, pesto sosunda ve vegan peynirde bulunabilir.
      english: May be found in mixed nuts, pesto and vegan cheese.
  milk:
    target: süt ve süt ürünleri
    english: milk and dairy products
    detail:
      target: Yoğurt, ayran, peynir, tereyağı, sadeyağ, kaymak, krema ve süt tozu dahil. Pilavda, çorbada ve etin marine sosunda de olabilir.
      english: Including yoghurt, ayran, cheese, butter, clarified butter, clotted cream, cream and milk powder. It may also be in rice, soup and meat marinades.
  egg:
    target: yumurta
    english: eggs
    detail:
      target: Mayonez, erişte, çorba terbiyesi, köfte harcı ve hamur işlerinin üstüne sürülen yumurta dahil.
      english: Including mayonnaise, noodles, egg thickening in soup, meatball mixture and egg glaze on pastries.
  fish:
    target: balık
    english: fish
    detail:
      target: Balık suyu, balık sosu, ançüez, balık yumurtası ve balık kızartılan yağ dahil.
      english: Including fish stock, fish sauce, anchovy paste, roe and oil in which fish was fried.
  shellfish:
    target: kabuklu deniz ürünleri ve yumuşakçalar
    english: shellfish, both crustaceans and molluscs
    detail:
      target: Karides, yengeç, ıstakoz, kerevit, midye, istiridye, kalamar, sübye ve ahtapot. Bunların suyu ve kızartıldığı yağ da dahil.
      english: Prawns, crab, lobster, crayfish, mussels, oysters, squid, cuttlefish and octopus. Their stock and the oil they were fried in are included.
  crustaceans:
    target: karides, yengeç ve ıstakoz gibi kabuklular
    english: crustaceans such as prawns, crab and lobster
    detail:
      target: Kerevit de bu gruptadır. Bunların suyu ve kızartıldığı yağ da dahil.
      english: Crayfish are in this group too. Their stock and the oil they were fried in are included.
  prawn:
    target: karides
    english: prawns
    detail:
      target: Karides suyu, karides ezmesi ve karides kızartılan yağ dahil.
      english: Including prawn stock, prawn paste and oil in which prawns were fried.
  crab:
    target: yengeç
    english: crab
    detail:
      target: Pavurya ve yengeç çubuğu dahil.
      english: Including brown crab and crab sticks.
  molluscs:
    target: yumuşakçalar
    english: molluscs
    detail:
      target: Midye, istiridye, deniz tarağı, salyangoz, kalamar, sübye, ahtapot ve istiridye sosu.
      english: Mussels, oysters, scallops, snails, squid, cuttlefish, octopus and oyster sauce.
  soy:
    target: soya
    english: soya
    detail:
      target: Soya sosu, soya yağı, soya unu, soya kıyması, soya lesitini ve tofu dahil. Hazır köfte, döner ve sosiste olabilir.
      english: Including soy sauce, soya oil, soya flour, soya mince, soya lecithin and tofu. It may be in ready-made meatballs, döner and sausages.
  sesame:
    target: susam
    english: sesame
    detail:
      target: Tahin, tahin helvası, humus, simit, susam yağı ve ekmeğin üstündeki susam dahil.
      english: Including tahini, tahini halva, hummus, simit, sesame oil and sesame on bread.
  celery:
    target: kereviz
    english: celery
    detail:
      target: Kökü, sapı, yaprağı ve tohumu. Bulyonda ve sebze suyunda olabilir.
      english: The root, stalk, leaf and seed. It may be in stock cubes and vegetable stock.
  mustard:
    target: hardal
    english: mustard
    detail:
      target: Hardal tohumu ve hardal otu dahil. Mayonezde, salata sosunda ve turşuda olabilir.
      english: Including mustard seed and mustard greens. It may be in mayonnaise, salad dressing and pickles.
  sulphites:
    target: sülfitler
    english: sulphites
    detail:
      target: Kükürt dioksit dahil. Şarapta, sirkede, kuru kayısıda ve kuru üzümde sık bulunur.
      english: Including sulphur dioxide. Often found in wine, vinegar, dried apricots and raisins.
  lupin:
    target: acı bakla
    english: lupin
    detail:
      target: Termiye veya lüpen olarak da bilinir. Unu da dahil.
      english: Also known as termiye or lüpen. Its flour is included.
  lactose:
    target: laktoz
    english: lactose
    detail:
      target: Süt, yoğurt, ayran, krema, kaymak, taze peynir, dondurma ve sütlü tatlılarda bulunur.
      english: Found in milk, yoghurt, ayran, cream, clotted cream, fresh cheese, ice cream and milk puddings.
  vegetarian:
    target: et, tavuk, balık ve deniz ürünleri
    english: meat, chicken, fish and seafood
    detail:
      target: Vejetaryen beslenme. Kıyma, sucuk, et suyu, tavuk suyu, kuyruk yağı ve jelatin de olmamalı.
      english: A vegetarian diet. There must be no mince, sausage, meat stock, chicken stock, tail fat or gelatine either.
  vegan:
    target: et, tavuk, balık, deniz ürünleri, süt ürünleri, yumurta ve bal
    english: meat, chicken, fish, seafood, dairy products, eggs and honey
    detail:
      target: Vegan beslenme. Tereyağı, yoğurt, et suyu, tavuk suyu ve jelatin dahil hiçbir hayvansal ürün olmamalı.
      english: A vegan diet. There must be no animal products at all, including butter, yoghurt, meat stock, chicken stock and gelatine.
  halal:
    target: domuz eti, alkol ve helal olmayan et
    english: pork, alcohol and meat that is not halal
    detail:
      target: Helal beslenme. Domuz yağı, domuz jelatini ve soslarda alkol de olmamalı.
      english: A halal diet. There must be no lard, pork gelatine or alcohol in sauces either.
  kosher:
    target: domuz eti, balık dışındaki deniz ürünleri, koşer olmayan et ve balık, etle sütün bir arada olduğu yemekler
    english: pork, seafood other than fish, meat and fish that are not kosher, and dishes that combine meat and milk
    detail:
      target: Koşer beslenme. Helal et koşer sayılmaz. Etin yanında yoğurt veya tereyağı olmamalı.
      english: A kosher diet. Halal meat does not count as kosher. There must be no yoghurt or butter with meat.
  pork:
    target: domuz eti
    english: pork
    detail:
      target: Domuz jambonu, domuz pastırması, domuz yağı ve domuz jelatini dahil.
      english: Including ham, bacon, lard and pork gelatine.
  alcohol:
    target: alkol
    english: alcohol
    detail:
      target: Yemeklerde, soslarda ve tatlılarda kullanılan şarap, bira ve likör dahil.
      english: Including wine, beer and liqueur used in dishes, sauces and desserts.
  wheelchair:
    target: tekerlekli sandalye kullanımı
    english: wheelchair use
    detail:
      target: Basamaksız giriş, rampa veya asansör gerekiyor.
      english: A step-free entrance, a ramp or a lift is needed.
  limited_walking:
    target: yürüme güçlüğü
    english: difficulty walking
    detail:
      target: Kısa ve merdivensiz bir yol ile oturacak bir yer gerekiyor.
      english: A short route without stairs and somewhere to sit are needed.
  blind:
    target: tam görme kaybı
    english: blindness
    detail:
      target: Lütfen sözlü olarak tarif edin ve yardım etmeden önce sorun.
      english: Please describe things aloud, and ask before helping.
  low_vision:
    target: az görme
    english: low vision
    detail:
      target: Büyük yazı, iyi ışık veya yazıların sesli okunması yardımcı olur.
      english: Large print, good light or having text read aloud helps.
  deaf:
    target: tam işitme kaybı
    english: deafness
    detail:
      target: Lütfen yazarak veya göstererek anlatın.
      english: Please explain by writing or showing.
  hard_of_hearing:
    target: kısmi işitme kaybı
    english: partial hearing loss
    detail:
      target: Lütfen yüz yüze, yavaş ve net konuşun veya yazın.
      english: Please speak face to face, slowly and clearly, or write it down.
  assistance_dog:
    target: yardımcı köpek
    english: assistance dog
    detail:
      target: Evcil hayvan değil, eğitimli bir yardımcı köpektir. Sahibinin yanında kalması gerekiyor.
      english: This is a trained assistance dog, not a pet. It needs to stay with its owner.
