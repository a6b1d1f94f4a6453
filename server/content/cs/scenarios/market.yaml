note: >-
  Greet the stallholder with “Dobrý den” and wait to be served. Small amounts are asked for in “deka”, units of ten grams, and hot food at
  fairs is often priced per 100 g, so ask for the total first. Carry cash; haggling is for flea markets only.
sections:
  Choosing:
    what-shall-i-give:
      speakerRole: staff
      target: Co vám dám?
      english: What can I get you?
      responses:
        - target: '{weight} {produce}.'
          meaning: '{weight} {produce}.'
          slots: {weight: produce_weight=1000, produce: of_produce=apple}
        - target: Ještě se dívám.
          meaning: I’m still looking.
    want-to-taste:
      speakerRole: staff
      target: Chcete ochutnat?
      english: Would you like a taste?
      responses:
        - target: Ano, děkuji.
          meaning: Yes, thank you.
        - target: Co v tom je? Mám alergii.
          meaning: What’s in it? I have an allergy.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Jak se tomu říká?
      english: What’s this called?
      responses:
        - target: To je kedluben.
          meaning: That’s kohlrabi.
        - target: Napíšu vám to.
          meaning: I’ll write it down for you.
    ask-in-season:
      intent: ask_in_season
      target: Co má teď sezonu?
      english: What’s in season?
      responses:
        - target: Jahody a chřest.
          meaning: Strawberries and asparagus.
        - target: Jablka, švestky a dýně.
          meaning: Apples, plums and pumpkins.
    ask-taste:
      intent: ask_taste
      target: Můžu ochutnat?
      english: May I have a taste?
      responses:
        - target: Jistě, vezměte si.
          meaning: Certainly, help yourself.
        - target: Tohle je bohužel balené.
          meaning: I’m afraid this is packaged.
    ask-pick-own:
      intent: ask_pick_own
      target: Můžu si vybrat sám?
      feminineForm: Můžu si vybrat sama?
      english: May I pick them myself?
      responses:
        - target: Ano, tady máte sáček.
          meaning: Yes, here’s a bag.
        - target: Ukažte a já vám to podám.
          meaning: Point and I’ll get them for you.
    ask-ripe:
      intent: ask_ripe
      target: Jsou zralé?
      english: Are they ripe?
      responses:
        - target: Ano, akorát k jídlu.
          meaning: Yes, just right for eating.
        - target: Nechte je dva dny dojít.
          meaning: Let them ripen for two days.
    ask-local-produce:
      intent: ask_local_produce
      target: Je to odsud z kraje?
      english: Is it from around here?
      responses:
        - target: Ano, z naší farmy.
          meaning: Yes, from our farm.
        - target: Ne, to je z dovozu.
          meaning: No, that’s imported.
    ask-pasteurised:
      intent: ask_pasteurised
      target: Je to z pasterovaného mléka?
      english: Is it made with pasteurised milk?
      responses:
        - target: Ano, z pasterovaného.
          meaning: Yes, pasteurised.
        - target: Ne, ze syrového.
          meaning: No, raw.
        - target: To nevím jistě.
          meaning: I’m not sure about that.
    ask-handmade:
      intent: ask_handmade
      target: Je to ruční práce?
      english: Is it handmade?
      responses:
        - target: Ano, vyrábíme to doma.
          meaning: Yes, we make it at home.
        - target: Ne, jen ručně malované.
          meaning: No, only hand-painted.
  Buying:
    buy-by-weight:
      intent: buy_by_weight
      target: '{weight} {produce}, prosím.'
      english: '{weight} {produce}, please.'
      slots: {weight: produce_weight, produce: of_produce}
      responses:
        - target: Je to o trochu víc, nevadí?
          meaning: It’s a little over. Do you mind?
          answers:
            - target: Nevadí.
              english: That’s fine.
            - target: Trochu uberte, prosím.
              english: Take a little off, please.
        - target: Tolik už nemám.
          meaning: I haven’t that much left.
    buy-by-count:
      intent: buy_by_count
      target: Od tohohle {pieces}, prosím.
      english: '{pieces} of these, please.'
      slots: {pieces: pieces}
      responses:
        - target: Tady máte. Dál?
          meaning: Here you are. What else?
          answers:
            - target: To je všechno.
              english: That’s all.
            - target: Ještě tohle.
              english: This as well.
        - target: Prodávám to jen na váhu.
          meaning: I only sell that by weight.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Malý kousek tamtoho sýra, prosím.
      english: A small piece of that cheese, please.
      responses:
        - target: Takhle?
          meaning: Like this?
          answers:
            - target: Ano, akorát.
              english: Yes, just right.
            - target: Ještě menší.
              english: Smaller still.
        - target: Ten prodávám jen vcelku.
          meaning: I only sell that one whole.
    ask-little-more:
      intent: ask_little_more
      target: Ještě trochu, prosím.
      english: A little more, please.
      responses:
        - target: Řekněte, až to bude stačit.
          meaning: Say when.
        - target: Víc už nemám.
          meaning: I haven’t any more.
    ask-little-less:
      intent: ask_little_less
      target: O trochu méně, prosím.
      english: A little less, please.
      responses:
        - target: Jistě, uberu.
          meaning: Certainly, I’ll take some off.
        - target: Menší kus už neukrojím.
          meaning: I can’t cut a smaller piece.
    say-enough:
      intent: say_enough
      target: To stačí, děkuji.
      english: That’s enough, thank you.
      responses:
        - target: Dělá to devadesát korun.
          meaning: That comes to ninety crowns.
        - target: Zvážím vám to.
          meaning: I’ll weigh it for you.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Zabalíte mi to na cestu?
      english: Can you pack it for travelling?
      responses:
        - target: Ano, pořádně to zabalím.
          meaning: Yes, I’ll wrap it well.
        - target: Mám jen papírový sáček.
          meaning: I only have a paper bag.
  Prices:
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: Kolik stojí kilo?
      english: How much is a kilo?
      responses:
        - target: Šedesát korun.
          meaning: Sixty crowns.
        - target: Pozor, ta cena je za deset deka.
          meaning: Careful, that price is per hundred grams.
    whole-portion-price:
      answerInput: price
      target: Kolik bude stát celá tahle porce?
      english: How much will this whole portion cost?
      responses:
        - target: Nejdřív ji zvážím.
          meaning: I’ll weigh it first.
        - target: Asi tři sta korun.
          meaning: About three hundred crowns.
    offer-price:
      intent: offer_price
      target: Co kdybych vám dal {sum}?
      feminineForm: Co kdybych vám dala {sum}?
      english: Would you take {sum}?
      slots: {sum: crowns}
      responses:
        - target: Tak dobře.
          meaning: All right, then.
        - target: Ne, ceny jsou pevné.
          meaning: No, the prices are fixed.
    say-too-expensive:
      intent: say_too_expensive
      target: To je na mě moc drahé.
      english: That’s too expensive for me.
      responses:
        - target: Tyhle menší jsou levnější.
          meaning: These smaller ones are cheaper.
        - target: Levněji to nejde.
          meaning: I can’t go any lower.
    cash-only:
      speakerRole: staff
      target: Beru jen hotovost.
      english: I only take cash.
      responses:
        - target: Dobře, tady máte.
          meaning: All right, here you are.
        - target: Kde je tu bankomat?
          meaning: Where is there a cash machine?
