note: >-
  Greet the staff in a small shop and say goodbye as you leave. Most shops close on Sundays, and sizes are continental. A shop need not take
  back something that is not faulty, so ask before you buy.
countryNotes:
  - countryCodes: [DE, AT]
    text: >-
      If you live outside the EU, ask for a tax-free form and have it confirmed by customs as you leave the EU. A minimum spend may apply.
  - countryCodes: [CH]
    text: >-
      If you live abroad, you can reclaim Swiss VAT on larger purchases; have the form confirmed as you leave Switzerland.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: Kann ich Ihnen helfen?
      english: Can I help you?
      responses:
        - target: Ich suche {item}.
          meaning: I’m looking for {item}.
          slots: {item: clothing}
        - target: Danke, ich komme zurecht.
          meaning: Thanks, I’m fine.
    say-just-looking:
      intent: say_just_looking
      target: Danke, ich schaue nur.
      english: I’m just looking, thanks.
      responses:
        - target: Gern, lassen Sie sich Zeit.
          meaning: Of course; take your time.
        - target: Die reduzierte Ware hängt hinten.
          meaning: The sale items are at the back.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Ich suche {item}.
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: Für Sie selbst?
          meaning: For yourself?
          answers:
            - target: Ja, für mich.
              english: Yes, for me.
            - target: Nein, als Geschenk.
              english: No, as a present.
            - target: Nein, für ein Kind.
              english: No, for a child.
        - target: Im ersten Stock.
          meaning: On the first floor.
    ask-souvenir:
      intent: ask_souvenir
      target: Ich suche ein Geschenk aus der Region.
      english: I’m looking for a local gift.
      responses:
        - target: Das hier wird im Ort hergestellt.
          meaning: This is made in the town.
        - target: Eher etwas zum Essen?
          meaning: Something to eat, perhaps?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber etwas, das bleibt.
              english: I’d prefer something that lasts.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Wo kann ich {item} kaufen?
      english: Where can I buy {item}?
      slots: {item: item_to_buy}
      responses:
        - target: Versuchen Sie es in der Fußgängerzone.
          meaning: Try the pedestrian precinct.
        - target: Um diese Zeit nur am Bahnhof.
          meaning: Only at the station at this hour.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Haben Sie etwas Günstigeres?
      english: Do you have anything cheaper?
      responses:
        - target: Das hier ist im Angebot.
          meaning: This one’s on offer.
        - target: Das ist schon das günstigste.
          meaning: That’s already the cheapest.
  Trying on:
    which-size:
      speakerRole: staff
      target: Welche Größe haben Sie?
      english: What size are you?
      responses:
        - target: '{size}.'
          meaning: '{size}.'
          slots: {size: clothing_size}
        - target: Die Größen hier kenne ich nicht.
          meaning: I don’t know the sizes here.
    ask-clothing-size:
      intent: ask_clothing_size
      target: Haben Sie das in {size}?
      english: Do you have this in {size}?
      slots: {size: clothing_size}
      responses:
        - target: Ich schaue im Lager nach.
          meaning: I’ll check the stockroom.
        - target: Nur das, was hier hängt.
          meaning: Only what’s on the rail.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Haben Sie diese Schuhe in Größe {size}?
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Ja, ich hole sie.
          meaning: Yes, I’ll fetch them.
        - target: Nur eine Nummer größer.
          meaning: Only a size up.
    ask-other-colour:
      intent: ask_other_colour
      target: Haben Sie das auch in {colour}?
      english: Do you have this in {colour} too?
      slots: {colour: colour}
      responses:
        - target: Ja, dort drüben.
          meaning: Yes, over there.
        - target: Das gibt es nur in dieser Farbe.
          meaning: It only comes in this colour.
    ask-try-on:
      intent: ask_try_on
      target: Kann ich das anprobieren?
      english: Can I try it on?
      responses:
        - target: Die Kabinen sind hinten links.
          meaning: The fitting rooms are at the back on the left.
        - target: Wie viele Teile haben Sie?
          meaning: How many items do you have?
          answers:
            - target: '{count}.'
              english: '{count}.'
              slots: {count: piece_count}
            - target: Nur dieses.
              english: Just this one.
    does-it-fit:
      speakerRole: staff
      target: Und, passt es?
      english: Well, does it fit?
      responses:
        - target: Ja, sehr gut.
          meaning: Yes, very well.
        - target: Es ist zu eng.
          meaning: It’s too tight.
        - target: Es ist zu weit.
          meaning: It’s too loose.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Haben Sie das eine Nummer größer?
      english: Do you have a bigger size?
      responses:
        - target: Ich bringe es Ihnen zur Kabine.
          meaning: I’ll bring it to the fitting room.
        - target: Größer haben wir es leider nicht.
          meaning: We don’t have it any bigger, I’m afraid.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Haben Sie das eine Nummer kleiner?
      english: Do you have a smaller size?
      responses:
        - target: Ja, einen Moment.
          meaning: Yes, one moment.
        - target: Die kleinen Größen sind ausverkauft.
          meaning: The small sizes have sold out.
  Paying and services:
    buy-item:
      intent: buy_item
      target: Das nehme ich.
      english: I’ll take it.
      responses:
        - target: Gern, die Kasse ist vorne.
          meaning: Certainly; the till is at the front.
        - target: Brauchen Sie eine Tüte?
          meaning: Do you need a bag?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Könnten Sie es als Geschenk einpacken?
      english: Could you gift-wrap it?
      responses:
        - target: Gern, ich mache auch das Preisschild ab.
          meaning: Certainly; I’ll take the price tag off too.
        - target: Ich kann Ihnen nur Papier mitgeben.
          meaning: I can only give you some paper.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Bekomme ich ein Formular für die Erstattung der Mehrwertsteuer?
      english: Could I have a tax refund form?
      responses:
        - countryCodes: [DE, AT]
          target: Wohnen Sie außerhalb der EU?
          meaning: Do you live outside the EU?
          answers:
            - target: Ja, hier ist mein Pass.
              english: Yes, here’s my passport.
            - target: Nein.
              english: No.
        - countryCodes: [CH]
          target: Ja, wenn Sie im Ausland wohnen.
          meaning: Yes, if you live abroad.
        - target: Das bieten wir leider nicht an.
          meaning: We don’t offer that, I’m afraid.
    return-item:
      intent: return_item
      target: Ich möchte das zurückgeben.
      english: I’d like to return this.
      responses:
        - target: Haben Sie den Kassenbon?
          meaning: Do you have the receipt?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Ich kann Ihnen nur einen Gutschein geben.
          meaning: I can only give you a voucher.
    exchange-item:
      intent: exchange_item
      target: Kann ich das umtauschen?
      english: Can I exchange this?
      responses:
        - target: Ja, suchen Sie sich etwas anderes aus.
          meaning: Yes, choose something else.
        - target: Reduzierte Ware tauschen wir nicht um.
          meaning: We don’t exchange sale items.
    ask-haircut:
      intent: ask_haircut
      target: Ich möchte mir die Haare schneiden lassen.
      english: I’d like a haircut.
      responses:
        - target: Mit Waschen?
          meaning: With a wash?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, nur schneiden.
              english: No, just a cut.
        - target: Ohne Termin geht es heute nicht.
          meaning: We can’t do it today without an appointment.
    ask-repair-item:
      intent: ask_repair_item
      target: Können Sie {item} reparieren?
      english: Can you repair {item}?
      slots: {item: repair_item}
      responses:
        - target: Ja, bis morgen.
          meaning: Yes, by tomorrow.
        - target: Das lohnt sich leider nicht mehr.
          meaning: It’s no longer worth it, I’m afraid.
