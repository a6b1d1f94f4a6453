note: >-
  Say hello as you enter; staff will usually leave you to browse. Prices are fixed and sizes are European. Keep the receipt, since a shop
  need not take back something that has no fault.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Many shops open late on Monday morning, and stay open one evening a week, the “koopavond”. Sales are “uitverkoop”.
  - countryCodes: [BE]
    text: >-
      Many shops close on Sunday. The sales, “solden”, are in January and July.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: Kan ik u ergens mee helpen?
      english: Can I help you with anything?
      responses:
        - target: Ja, ik zoek {item}.
          meaning: Yes, I’m looking for {item}.
          slots: {item: clothing}
        - target: Nee, dank u.
          meaning: No, thank you.
    say-just-looking:
      intent: say_just_looking
      target: Ik kijk alleen even, dank u.
      english: I’m just looking, thanks.
      responses:
        - target: Kijk gerust rond.
          meaning: Feel free to look round.
        - target: Roep maar als u me nodig heeft.
          meaning: Just call if you need me.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Ik zoek {item}.
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: Voor uzelf?
          meaning: For yourself?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, het is een cadeau.
              english: No, it’s a present.
        - target: Dat verkopen we niet.
          meaning: We don’t sell that.
    ask-souvenir:
      intent: ask_souvenir
      target: Ik zoek een cadeautje uit de streek.
      english: I’m looking for a local gift.
      responses:
        - target: Dit wordt hier gemaakt.
          meaning: This is made here.
        - target: Wat mag het kosten?
          meaning: What’s your budget?
          answers:
            - target: Ongeveer {amount}.
              english: About {amount}.
              slots: {amount: euro_amount}
            - target: Dat maakt niet uit.
              english: It doesn’t matter.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Waar kan ik {item} kopen?
      english: Where can I buy {item}?
      slots: {item: needed_item}
      responses:
        - target: Probeer het eens in het winkelcentrum.
          meaning: Try the shopping centre.
        - target: Verderop in de winkelstraat.
          meaning: Further along the shopping street.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Heeft u iets goedkopers?
      english: Do you have anything cheaper?
      responses:
        - target: Deze is afgeprijsd.
          meaning: This one’s reduced.
        - target: Dit is de goedkoopste.
          meaning: This is the cheapest.
  Trying on:
    what-size:
      speakerRole: staff
      target: Welke maat heeft u?
      english: What size are you?
      responses:
        - target: Maat {size}.
          meaning: Size {size}.
          slots: {size: clothing_size}
        - target: Ik ken de Europese maten niet.
          meaning: I don’t know European sizes.
    ask-clothing-size:
      intent: ask_clothing_size
      target: Heeft u dit in maat {size}?
      english: Do you have this in size {size}?
      slots: {size: clothing_size}
      responses:
        - target: Ik kijk even in het magazijn.
          meaning: I’ll look in the stockroom.
        - target: Die maat is uitverkocht.
          meaning: That size has sold out.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Heeft u deze schoenen in maat {size}?
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Ik haal ze even.
          meaning: I’ll fetch them.
        - target: Alleen een maat groter.
          meaning: Only in the next size up.
    ask-other-colour:
      intent: ask_other_colour
      target: Heeft u dit in het {colour}?
      english: Do you have this in {colour}?
      slots: {colour: colour=blue}
      responses:
        - target: Ik kijk even voor u.
          meaning: I’ll have a look for you.
        - target: Alleen in deze kleur.
          meaning: Only in this colour.
    ask-try-on:
      intent: ask_try_on
      target: Kan ik het even passen?
      english: Can I try it on?
      responses:
        - target: De paskamers zijn achterin.
          meaning: The fitting rooms are at the back.
        - target: Dit artikel mag u niet passen.
          meaning: You can’t try this item on.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Heeft u een maat groter?
      english: Do you have a bigger size?
      responses:
        - target: Ja, probeer deze eens.
          meaning: Yes, try this one.
        - target: Dit is de grootste.
          meaning: This is the largest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Heeft u een maat kleiner?
      english: Do you have a smaller size?
      responses:
        - target: Ja, die hangt hier.
          meaning: Yes, there’s one here.
        - target: Dit is de kleinste.
          meaning: This is the smallest.
  Paying:
    buy-item:
      intent: buy_item
      target: Ik neem het.
      english: I’ll take it.
      responses:
        - target: U kunt bij de kassa afrekenen.
          meaning: You can pay at the till.
        - target: Wilt u er een tas bij?
          meaning: Would you like a bag?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    is-it-gift:
      speakerRole: staff
      target: Is het een cadeautje?
      english: Is it a present?
      responses:
        - target: Ja, wilt u de prijs eraf halen?
          meaning: Yes, would you take the price off?
        - target: Nee, het is voor mezelf.
          meaning: No, it’s for me.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Wilt u het inpakken als cadeau?
      english: Could you gift-wrap it?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Bij de uitgang kunt u het zelf inpakken.
          meaning: You can wrap it yourself by the exit.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Mag ik een formulier om de btw terug te vragen?
      english: Could I have a VAT refund form?
      responses:
        - target: Woont u buiten de Europese Unie?
          meaning: Do you live outside the European Union?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Daar is het bedrag te laag voor.
          meaning: The amount is too low for that.
    return-item:
      intent: return_item
      target: Ik wil dit graag terugbrengen.
      english: I’d like to return this.
      responses:
        - target: Heeft u de bon nog?
          meaning: Do you still have the receipt?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
        - target: Ik kan u alleen een tegoedbon geven.
          meaning: I can only give you a credit note.
    exchange-item:
      intent: exchange_item
      target: Kan ik dit ruilen?
      english: Can I exchange this?
      responses:
        - target: Ja, als het kaartje er nog aan zit.
          meaning: Yes, if the tag’s still on.
        - target: Afgeprijsde artikelen ruilen we niet.
          meaning: We don’t exchange reduced items.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Ik wil graag mijn haar laten knippen.
      english: I’d like a haircut.
      responses:
        - target: Hoe wilt u het hebben?
          meaning: How would you like it?
          answers:
            - target: Alleen de puntjes.
              english: Just the ends.
            - target: Zoals op deze foto.
              english: Like in this photo.
        - target: We werken alleen op afspraak.
          meaning: It’s by appointment only.
    ask-repair-item:
      intent: ask_repair_item
      target: Kunt u {item} repareren?
      english: Can you repair {item}?
      slots: {item: repair_item}
      responses:
        - target: Ja, morgen is het klaar.
          meaning: Yes, it’ll be ready tomorrow.
        - target: Dat is niet meer te maken.
          meaning: That’s beyond repair.
    late-night-shopping:
      countryCodes: [NL]
      target: Wanneer is het koopavond?
      english: When is late-night shopping?
      responses:
        - target: Op donderdag.
          meaning: On Thursdays.
        - target: Op vrijdag.
          meaning: On Fridays.
    sale-price-flanders:
      countryCodes: [BE]
      target: Is dit in de solden?
      english: Is this in the sale?
      responses:
        - target: Ja, de korting gaat eraf aan de kassa.
          meaning: Yes, the discount comes off at the till.
        - target: Nee, dat is de nieuwe collectie.
          meaning: No, that’s the new collection.
