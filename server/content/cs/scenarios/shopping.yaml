note: >-
  Say “Dobrý den” as you enter, and “Jen se dívám” if you want to browse. Sizes are continental and prices are fixed. A shop need not take
  back an unwanted item bought in person, but faulty goods can be returned as a “reklamace”, so keep the receipt.
sections:
  Looking:
    can-i-advise:
      speakerRole: staff
      target: Můžu vám poradit?
      english: Can I help you?
      responses:
        - target: Děkuji, jen se dívám.
          meaning: Thank you, I’m just looking.
        - target: Hledám {item}.
          meaning: I’m looking for {item}.
          slots: {item: clothing}
    say-just-looking:
      intent: say_just_looking
      target: Děkuji, jen se dívám.
      english: I’m just looking, thanks.
      responses:
        - target: Jistě, kdyby něco, řekněte.
          meaning: Of course. Say if you need anything.
        - target: Slevy jsou vzadu.
          meaning: The sale items are at the back.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Hledám {item}.
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: Pro vás?
          meaning: For you?
          answers:
            - target: Ano, pro mě.
              english: Yes, for me.
            - target: Ne, {child}.
              english: No, {child}.
              slots: {child: for_child=6}
            - target: Ne, jako dárek.
              english: No, as a present.
        - target: To je v prvním patře.
          meaning: That’s on the first floor.
    ask-souvenir:
      intent: ask_souvenir
      target: Hledám nějaký typický dárek odsud.
      english: I’m looking for a typical gift from here.
      responses:
        - target: Doporučuju české sklo nebo lázeňské oplatky.
          meaning: I recommend Czech glass or spa wafers.
        - target: Tyhle dřevěné hračky se vyrábějí tady.
          meaning: These wooden toys are made here.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Kde můžu koupit {item}?
      english: Where can I buy {item}?
      slots: {item: purchase}
      responses:
        - target: Zkuste obchodní centrum.
          meaning: Try the shopping centre.
        - target: To máme i my.
          meaning: We have that here too.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Máte něco levnějšího?
      english: Do you have anything cheaper?
      responses:
        - target: Tohle je ve slevě.
          meaning: This is reduced.
        - target: Tohle je nejlevnější, co máme.
          meaning: This is the cheapest we have.
    garnet-certificate:
      target: Máte k těm granátům certifikát pravosti?
      english: Do those garnets come with a certificate of authenticity?
      responses:
        - target: Ano, jsou to české granáty.
          meaning: Yes, they’re Bohemian garnets.
        - target: Ne, tohle je bižuterie.
          meaning: No, this is costume jewellery.
  Trying on:
    what-size:
      speakerRole: staff
      target: Jakou máte velikost?
      english: What size are you?
      responses:
        - target: Potřebuji to {size}.
          meaning: I need it {size}.
          slots: {size: in_size}
        - target: Číslo {size}.
          meaning: Size {size}.
          slots: {size: shoe_size}
        - target: Vaše číslování neznám.
          meaning: I don’t know your sizes.
    ask-clothing-size:
      intent: ask_clothing_size
      target: Máte to {size}?
      english: Do you have this {size}?
      slots: {size: in_size}
      responses:
        - target: Podívám se do skladu.
          meaning: I’ll look in the stockroom.
        - target: Ta velikost je vyprodaná.
          meaning: That size is sold out.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Máte tyhle boty ve velikosti {size}?
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Ano, hned je přinesu.
          meaning: Yes, I’ll fetch them now.
        - target: Jen o číslo větší.
          meaning: Only one size up.
    ask-other-colour:
      intent: ask_other_colour
      target: Máte to {colour} barvě?
      english: Do you have this {colour}?
      slots: {colour: in_colour}
      responses:
        - target: Ano, tady.
          meaning: Yes, here.
        - target: Ne, jen to, co vidíte.
          meaning: No, only what you see.
    ask-try-on:
      intent: ask_try_on
      target: Můžu si to vyzkoušet?
      english: Can I try it on?
      responses:
        - target: Jistě, kabinky jsou vzadu.
          meaning: Certainly, the fitting rooms are at the back.
        - target: Tohle se bohužel zkoušet nesmí.
          meaning: I’m afraid this can’t be tried on.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Máte větší velikost?
      english: Do you have a bigger size?
      responses:
        - target: Přinesu vám ji.
          meaning: I’ll bring it for you.
        - target: Tohle je největší.
          meaning: This is the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Máte menší velikost?
      english: Do you have a smaller size?
      responses:
        - target: Ano, zkuste tuhle.
          meaning: Yes, try this one.
        - target: Menší se nedělá.
          meaning: It isn’t made any smaller.
  Paying and returns:
    pay-in-crowns:
      speakerRole: staff
      target: Zaplatíte v korunách, nebo ve své měně?
      english: Will you pay in crowns or in your own currency?
      responses:
        - target: V korunách, prosím.
          meaning: In crowns, please.
        - target: Jaký je kurz?
          meaning: What’s the rate?
    buy-item:
      intent: buy_item
      target: Vezmu si to.
      english: I’ll take it.
      responses:
        - target: Pojďte k pokladně.
          meaning: Come to the till.
        - target: Chcete tašku?
          meaning: Do you want a bag?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Zabalíte mi to jako dárek?
      english: Could you gift-wrap it?
      responses:
        - target: Jistě, a sundám cenovku.
          meaning: Certainly, and I’ll take off the price tag.
        - target: Mám jen dárkové tašky.
          meaning: I only have gift bags.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Můžu dostat formulář na vrácení daně?
      english: Could I have a tax refund form?
      responses:
        - target: Ano, potřebuji váš pas.
          meaning: Yes, I need your passport.
        - target: Na to je nákup moc malý.
          meaning: The purchase is too small for that.
    return-item:
      intent: return_item
      target: Chci tohle vrátit.
      english: I’d like to return this.
      responses:
        - target: Máte účtenku?
          meaning: Do you have the receipt?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Peníze nevracíme, jen měníme zboží.
          meaning: We don’t give refunds, only exchanges.
    exchange-item:
      intent: exchange_item
      target: Můžu to vyměnit?
      english: Can I exchange this?
      responses:
        - target: Ano, pokud je na tom visačka.
          meaning: Yes, if the tag is still on.
        - target: Zlevněné zboží neměníme.
          meaning: We don’t exchange sale goods.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Chci se nechat ostříhat.
      english: I’d like a haircut.
      responses:
        - target: Jak moc?
          meaning: How much off?
          answers:
            - target: Jen trochu zkrátit.
              english: Just a trim.
            - target: Jako na téhle fotce.
              english: Like in this photo.
        - target: Bereme jen objednané.
          meaning: We only take appointments.
    ask-repair-item:
      intent: ask_repair_item
      target: Můžete mi opravit {item}?
      english: Can you repair {item}?
      slots: {item: repair_item}
      responses:
        - target: Ano, bude to zítra.
          meaning: Yes, it’ll be ready tomorrow.
        - target: To bohužel neopravujeme.
          meaning: I’m afraid we don’t repair that.
