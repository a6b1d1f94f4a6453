note: >-
  Bring a bag and a coin for the trolley, and pack quickly, as cashiers scan fast. Nearly all shops shut on Sundays, apart from those in big
  stations and airports.
countryNotes:
  - countryCodes: [DE, AT]
    text: >-
      Most bottles and cans carry a deposit, Pfand, which a machine in the shop refunds as a voucher.
  - countryCodes: [CH]
    text: >-
      Cans and plastic bottles carry no deposit; take them to the recycling points at the shop. You usually weigh fruit and vegetables
      yourself.
sections:
  Coming in:
    trolley:
      target: Können Sie mir Geld für den Einkaufswagen wechseln?
      english: Can you give me change for the trolley?
      responses:
        - target: Nehmen Sie diesen Chip.
          meaning: Take this token.
        - target: Moment, sobald die Kasse aufgeht.
          meaning: One moment, as soon as the till opens.
    basket:
      target: Wo stehen die Körbe?
      english: Where are the baskets?
      responses:
        - target: Am Eingang.
          meaning: At the entrance.
        - target: Wir haben nur Wagen.
          meaning: We only have trolleys.
    bottles:
      countryCodes: [DE, AT]
      target: Wo kann ich Pfandflaschen abgeben?
      english: Where can I return deposit bottles?
      responses:
        - target: Am Automaten hinten links.
          meaning: At the machine at the back on the left.
        - target: Hier an der Kasse.
          meaning: Here at the till.
    machine:
      countryCodes: [DE, AT]
      target: Der Pfandautomat nimmt die Flasche nicht.
      english: The deposit machine won’t take this bottle.
      responses:
        - target: Die ist ohne Pfand.
          meaning: That one has no deposit.
        - target: Er ist voll, ich komme gleich.
          meaning: It’s full; I’ll be right there.
    staff:
      target: Entschuldigung, arbeiten Sie hier?
      english: Excuse me, do you work here?
      responses:
        - target: Ja, was suchen Sie?
          meaning: Yes, what are you looking for?
          answers:
            - target: Ich suche {item}.
              english: I’m looking for {item}.
              slots: {item: grocery}
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Nein, fragen Sie die Dame dort.
          meaning: No, ask the lady over there.
    recycling-point:
      countryCodes: [CH]
      target: Wo kann ich leere Flaschen entsorgen?
      english: Where can I recycle empty bottles?
      responses:
        - target: An der Sammelstelle beim Eingang.
          meaning: At the collection point by the entrance.
        - target: Glas gehört draußen in den Container.
          meaning: Glass goes in the bottle bank outside.
  Finding things:
    milk:
      target: Wo finde ich frische Milch?
      english: Where can I find fresh milk?
      responses:
        - target: Hinten im Kühlregal.
          meaning: In the chiller at the back.
        - target: Es gibt nur noch haltbare.
          meaning: There’s only long-life left.
    eggs:
      target: Ich finde die Eier nicht.
      english: I can’t find the eggs.
      responses:
        - target: Neben dem Mehl, nicht im Kühlregal.
          meaning: Next to the flour, not in the chiller.
        - target: Kommen Sie, ich zeige es Ihnen.
          meaning: Come on, I’ll show you.
    nappies:
      target: In welchem Gang sind die Windeln?
      english: Which aisle are the nappies in?
      responses:
        - target: Im letzten, bei der Babynahrung.
          meaning: The last one, by the baby food.
        - target: Die führen wir nicht.
          meaning: We don’t stock them.
    toothpaste:
      target: Haben Sie Zahnpasta und Duschgel?
      english: Do you have toothpaste and shower gel?
      responses:
        - target: Ja, kurz vor der Kasse.
          meaning: Yes, just before the till.
        - target: Mehr Auswahl hat die Drogerie.
          meaning: The drugstore has more choice.
    painkillers:
      target: Verkaufen Sie Schmerztabletten?
      english: Do you sell painkillers?
      responses:
        - countryCodes: [DE, AT]
          target: Die gibt es nur in der Apotheke.
          meaning: You can only get them at a pharmacy.
        - target: Nein, wir haben nur Pflaster.
          meaning: No, we only have plasters.
        - countryCodes: [CH]
          target: Die gibt es in der Apotheke oder Drogerie.
          meaning: You can get them at a pharmacy or a Drogerie.
    free-from:
      target: Wo ist das Regal mit den Spezialprodukten für Allergiker?
      english: Where’s the free-from shelf?
      responses:
        - target: Gegenüber vom Müsli.
          meaning: Opposite the muesli.
        - target: Die Sachen stehen im ganzen Laden verteilt.
          meaning: Those products are spread around the shop.
    cold-drinks:
      target: Haben Sie gekühlte Getränke?
      english: Do you have chilled drinks?
      responses:
        - target: Vorne im Kühlschrank.
          meaning: In the fridge at the front.
        - target: Leider nur ungekühlt.
          meaning: Only unchilled, sorry.
    reach:
      intent: ask_reach_shelf
      target: Könnten Sie mir das von oben geben?
      english: Could you pass me that from the top?
      responses:
        - target: Das rote hier?
          meaning: The red one here?
          answers:
            - target: Ja, genau.
              english: Yes, exactly.
            - target: Nein, das daneben.
              english: No, the one next to it.
        - target: Moment, ich hole die Leiter.
          meaning: One moment, I’ll get the ladder.
    ask-find-food:
      intent: ask_find_food
      target: Wo finde ich {item}?
      english: Where can I find {item}?
      slots: {item: grocery}
      responses:
        - target: Im nächsten Gang rechts.
          meaning: In the next aisle on the right.
        - target: Das haben wir leider nicht.
          meaning: We don’t have that, I’m afraid.
    ask-baby-products:
      intent: ask_baby_products
      target: Wo sind Windeln und Babynahrung?
      english: Where are the nappies and baby food?
      responses:
        - target: Ganz hinten, beim Shampoo.
          meaning: Right at the back, by the shampoo.
        - target: Die bekommen Sie nebenan.
          meaning: You can get those next door.
    ask-batteries:
      intent: ask_batteries
      target: Haben Sie solche Batterien?
      english: Do you have batteries like this one?
      responses:
        - target: Ja, vorne an der Kasse.
          meaning: Yes, at the front by the till.
        - target: Diese Größe haben wir leider nicht.
          meaning: I’m afraid we don’t have that size.
  About a product:
    ask-water-still:
      intent: ask_water_still
      target: Ist dieses Wasser mit oder ohne Kohlensäure?
      english: Is this water still or sparkling?
      responses:
        - target: Ohne, das ist still.
          meaning: It’s still.
        - target: Mit Kohlensäure.
          meaning: It’s sparkling.
    water:
      target: Welches Wasser ist ohne Kohlensäure?
      english: Which water is still?
      responses:
        - target: Das, wo still draufsteht.
          meaning: The one labelled “still”.
        - target: Dieses hier, Medium sprudelt leicht.
          meaning: This one; “medium” is slightly fizzy.
    organic:
      target: Gibt es das auch in Bio?
      english: Is there an organic version?
      responses:
        - target: Ja, ein Fach höher.
          meaning: Yes, one shelf up.
        - target: Heute nicht mehr.
          meaning: Not any more today.
    stock:
      target: Haben Sie davon noch etwas im Lager?
      english: Do you have any more of this in the back?
      responses:
        - target: Ich schaue mal nach.
          meaning: I’ll go and look.
        - target: Morgen kommt neue Ware.
          meaning: There’s a delivery tomorrow.
    cream:
      target: Ist das süße oder saure Sahne?
      english: Is this fresh cream or soured cream?
      responses:
        - target: Süße, zum Schlagen.
          meaning: Fresh, for whipping.
        - target: Saure, die andere steht daneben.
          meaning: Soured; the other is next to it.
    detergent:
      target: Ist das Waschmittel oder Weichspüler?
      english: Is this detergent or fabric softener?
      responses:
        - target: Waschmittel, für bunte Wäsche.
          meaning: Detergent, for coloureds.
        - target: Das ist Weichspüler.
          meaning: That’s fabric softener.
    single:
      target: Darf ich eine einzelne Flasche nehmen?
      english: May I take a single bottle?
      responses:
        - target: Ja, einfach aus dem Kasten.
          meaning: Yes, just take it from the crate.
        - target: Die gibt es nur im Sechserpack.
          meaning: They only come as a six-pack.
  Fresh food:
    weigh:
      intent: ask_weigh_produce
      target: Muss ich das Obst selbst wiegen?
      english: Do I have to weigh the fruit myself?
      responses:
        - target: Ja, die Nummer steht auf dem Schild.
          meaning: Yes, the number’s on the label.
        - target: Nein, das machen wir an der Kasse.
          meaning: No, we do that at the till.
    ham:
      intent: order_deli_weight
      target: '{weight} {food}, bitte.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight=100, food: deli_food=cooked_ham}
      responses:
        - target: Gern, sonst noch etwas?
          meaning: Certainly; anything else?
          answers:
            - target: Danke, das ist alles.
              english: That’s all, thanks.
            - target: Ja, auch etwas von dem da.
              english: Yes, some of that too.
        - target: Das gibt es nur abgepackt.
          meaning: That only comes pre-packed.
    over:
      speakerRole: staff
      target: Darf es ein bisschen mehr sein?
      english: Is a little over all right?
      responses:
        - target: Ja, das passt.
          meaning: Yes, that’s fine.
        - target: Lieber etwas weniger.
          meaning: A bit less, please.
    cheese:
      target: Sechs Scheiben von dem milden Käse.
      english: Six slices of the mild cheese.
      responses:
        - target: Sonst noch etwas?
          meaning: Anything else?
          answers:
            - target: Danke, das ist alles.
              english: That’s all, thanks.
            - target: Ja, auch etwas von dem da.
              english: Yes, some of that too.
        - target: Den gibt es nur am Stück.
          meaning: That only comes by the piece.
    roll:
      target: Machen Sie mir ein Brötchen mit Leberkäse?
      english: Will you make me a roll with hot meat loaf?
      responses:
        - target: Mit süßem oder scharfem Senf?
          meaning: With sweet or hot mustard?
          answers:
            - target: Mit süßem, bitte.
              english: Sweet, please.
            - target: Mit scharfem, bitte.
              english: Hot, please.
            - target: Ohne Senf, bitte.
              english: No mustard, please.
        - target: Der ist erst in zehn Minuten fertig.
          meaning: It won’t be ready for ten minutes.
    date:
      intent: ask_use_by_date
      target: Bis wann ist das haltbar?
      english: When does this keep until?
      responses:
        - target: Das Datum steht auf dem Deckel.
          meaning: The date’s on the lid.
        - target: Nur bis morgen, darum ist es billiger.
          meaning: Only until tomorrow; that’s why it’s cheaper.
    gelatine:
      dietaryRestriction: vegetarian
      target: Ist das vegetarisch, also ohne Gelatine?
      english: Is this vegetarian, with no gelatine?
      responses:
        - target: Ja, das ist vegetarisch.
          meaning: Yes, it’s vegetarian.
          suitability: unknown
        - target: Nein, da ist Gelatine drin.
          meaning: No, it contains gelatine.
          suitability: unsuitable
        - target: Das kann ich nicht erkennen.
          meaning: I can’t tell.
          suitability: unknown
  At the till:
    open:
      intent: ask_till_open
      target: Ist diese Kasse offen?
      english: Is this till open?
      responses:
        - target: Ja, Sie können schon auflegen.
          meaning: Yes, start unloading.
        - target: Nein, bitte an Kasse zwei.
          meaning: No, till two please.
    ahead:
      target: Ich habe nur ein Teil. Lassen Sie mich vor?
      english: I’ve only one item. Will you let me go first?
      responses:
        - target: Klar, gehen Sie.
          meaning: Sure, go on.
        - target: Ich habe es leider auch eilig.
          meaning: I’m in a hurry too, sorry.
    points:
      speakerRole: staff
      target: Sammeln Sie Punkte?
      english: Do you collect loyalty points?
      responses:
        - target: Nein, danke.
          meaning: No, thanks.
        - target: Nein, ich bin nur zu Besuch.
          meaning: No, I’m only visiting.
    id:
      speakerRole: staff
      target: Für den Alkohol brauche ich einen Ausweis.
      english: I need ID for the alcohol.
      responses:
        - target: Hier, mein Führerschein.
          meaning: Here’s my driving licence.
        - target: Dann lasse ich ihn hier.
          meaning: I’ll leave it here, then.
    bag-check:
      speakerRole: staff
      target: Darf ich kurz in Ihre Tasche schauen?
      english: May I have a quick look in your bag?
      responses:
        - target: Bitte, die ist leer.
          meaning: Go ahead, it’s empty.
        - target: Das habe ich woanders gekauft.
          meaning: I bought that somewhere else.
    bag:
      intent: ask_carrier_bag
      target: Ich brauche noch eine Tüte.
      english: I need a bag as well.
      responses:
        - target: Die liegen unter dem Band.
          meaning: They’re under the belt.
        - target: Papier oder Stoff?
          meaning: Paper or cloth?
          answers:
            - target: Papier, bitte.
              english: Paper, please.
            - target: Stoff, bitte.
              english: Cloth, please.
    voucher:
      countryCodes: [DE, AT]
      target: Ich habe noch einen Pfandbon.
      english: I have a deposit voucher too.
      responses:
        - target: Den ziehe ich ab.
          meaning: I’ll take that off.
        - target: Der gilt nur in der anderen Filiale.
          meaning: That’s only valid at the other branch.
    phone:
      target: Kann ich mit dem Handy bezahlen?
      english: Can I pay with my phone?
      responses:
        - target: Ja, oben ans Gerät halten.
          meaning: Yes, hold it to the top of the reader.
        - target: Das Gerät geht gerade nicht.
          meaning: The reader isn’t working just now.
    cashback:
      speakerRole: staff
      countryCodes: [DE, AT]
      target: Möchten Sie Bargeld abheben?
      english: Would you like cashback?
      responses:
        - target: Ja, {amount}.
          meaning: Yes, {amount}.
          slots: {amount: euro_note=50}
        - target: Heute nicht, danke.
          meaning: Not today, thanks.
    receipt:
      speakerRole: staff
      target: Brauchen Sie den Kassenbon?
      english: Do you need the receipt?
      responses:
        - target: Ja, bitte.
          meaning: Yes, please.
        - target: Nein, brauche ich nicht.
          meaning: No, I don’t.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Ich brauche keine Tüte.
      english: I don’t need a bag.
      responses:
        - target: Alles klar.
          meaning: All right.
        - target: Gut, hier ist Ihr Bon.
          meaning: Fine; here’s your receipt.
  Problems:
    price:
      intent: report_wrong_price
      target: Am Regal stand ein anderer Preis.
      english: There was a different price on the shelf.
      responses:
        - countryCodes: [DE, AT]
          target: Da kommt noch Pfand dazu.
          meaning: The deposit goes on top.
        - target: Der gilt nur mit der App.
          meaning: That only applies with the app.
        - target: Dann korrigiere ich das.
          meaning: I’ll correct it, then.
    twice:
      target: Das wurde doppelt berechnet.
      english: This was charged twice.
      responses:
        - target: Stimmt, ich storniere es.
          meaning: You’re right, I’ll cancel it.
        - target: Zeigen Sie mal den Bon.
          meaning: Show me the receipt.
    declined:
      target: Meine Karte wird nicht angenommen.
      english: My card isn’t being accepted.
      responses:
        - target: Stecken Sie sie mal ein.
          meaning: Try inserting it.
        - target: Haben Sie Bargeld dabei?
          meaning: Do you have cash on you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
    spoiled:
      target: Das ist schon abgelaufen.
      english: This is past its date.
      responses:
        - target: Holen Sie sich ein neues.
          meaning: Go and get another.
        - target: Möchten Sie das Geld zurück?
          meaning: Would you like a refund?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber ein neues.
              english: I’d rather have another.
    sunday:
      target: Wo kann man am Sonntag einkaufen?
      english: Where can you shop on Sunday?
      responses:
        - target: Im Hauptbahnhof.
          meaning: At the main station.
        - target: Nur an der Tankstelle.
          meaning: Only at the petrol station.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Könnten Sie mir an der Selbstbedienungskasse helfen?
      english: Could you help me with the self-checkout?
      responses:
        - target: Ich komme sofort.
          meaning: I’ll be right there.
        - target: Das muss ich kurz freigeben.
          meaning: I just need to approve that.
