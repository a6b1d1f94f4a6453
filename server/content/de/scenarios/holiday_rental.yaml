note: >-
  A holiday flat is a Ferienwohnung. Hosts expect you to sort the rubbish and to keep quiet after ten at night and on Sundays. Many front
  doors lock as they close, so always take the key, and ask whether linen, final cleaning and visitor tax are included.
countryNotes:
  - countryCodes: [CH]
    text: >-
      In many places household rubbish must go in official, prepaid bags, and a shared laundry room may have a rota.
sections:
  Arriving:
    arrival-time:
      speakerRole: staff
      target: Wann kommen Sie ungefähr an?
      english: Roughly when will you arrive?
      responses:
        - target: Gegen {time}.
          meaning: At about {time}.
          slots: {time: clock}
        - target: Ich melde mich von unterwegs.
          meaning: I’ll let you know on the way.
    quiet-hours:
      speakerRole: staff
      target: Ab zehn Uhr abends ist Nachtruhe.
      english: Quiet hours start at ten in the evening.
      responses:
        - target: Natürlich, wir sind leise.
          meaning: Of course; we’ll be quiet.
        - target: Darf man danach noch duschen?
          meaning: Can we still shower after that?
    state-arrival-time:
      intent: state_arrival_time
      target: Wir kommen gegen {time} an.
      english: We’ll arrive at about {time}.
      slots: {time: clock}
      responses:
        - target: Gut, ich erwarte Sie.
          meaning: Good, I’ll be expecting you.
        - target: Da bin ich nicht da, ich hinterlege den Schlüssel.
          meaning: I won’t be there then; I’ll leave the key for you.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Wo hole ich die Schlüssel ab?
      english: Where do I collect the keys?
      responses:
        - target: Im Schlüsselkasten neben der Tür.
          meaning: From the key box by the door.
        - target: Klingeln Sie bei uns im Erdgeschoss.
          meaning: Ring our bell on the ground floor.
    ask-door-code:
      intent: ask_door_code
      target: Wie lautet der Türcode?
      english: What’s the door code?
      responses:
        - target: Vier, sieben, zwei, neun.
          meaning: Four, seven, two, nine.
        - target: Den schicke ich Ihnen aufs Handy.
          meaning: I’ll send it to your phone.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Gibt es Stufen bis zur Wohnung?
      english: Are there any steps up to the flat?
      responses:
        - target: Nein, alles ist ebenerdig.
          meaning: No, it’s all on ground level.
        - target: Ja, zweiter Stock ohne Aufzug.
          meaning: Yes, it’s the second floor with no lift.
    linen-included:
      target: Sind Bettwäsche und Endreinigung inklusive?
      english: Are bed linen and final cleaning included?
      responses:
        - target: Ja, alles ist im Preis enthalten.
          meaning: Yes, it’s all included in the price.
        - target: Die Endreinigung kommt noch dazu.
          meaning: Final cleaning is extra.
    ask-deposit-return:
      intent: ask_deposit_return
      target: Wann bekomme ich die Kaution zurück?
      english: When do I get the deposit back?
      responses:
        - target: Bei der Übergabe, wenn alles in Ordnung ist.
          meaning: At the handover, if everything is in order.
        - target: Wir überweisen sie in den nächsten Tagen.
          meaning: We’ll transfer it in the next few days.
  In the flat:
    ask-appliance-use:
      intent: ask_appliance_use
      target: Wie funktioniert {item}?
      english: How does {item} work?
      slots: {item: appliance_to_use}
      responses:
        - target: Ich zeige es Ihnen.
          meaning: I’ll show you.
        - target: Die Anleitung liegt in der Mappe.
          meaning: The instructions are in the folder.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Wohin kommt der Müll?
      english: Where does the rubbish go?
      responses:
        - target: In die Tonnen im Hof, bitte getrennt.
          meaning: In the bins in the yard, sorted please.
        - countryCodes: [CH]
          target: Nur in die offiziellen Säcke, bitte.
          meaning: Only in the official bags, please.
        - target: Lassen Sie ihn stehen, ich kümmere mich darum.
          meaning: Leave it; I’ll see to it.
    report-power-cut:
      intent: report_power_cut
      target: Wir haben keinen Strom.
      english: There’s no electricity.
      responses:
        - target: Der Sicherungskasten ist im Flur.
          meaning: The fuse box is in the hall.
        - target: Die ganze Straße ist betroffen.
          meaning: The whole street is affected.
    report-water-leak:
      intent: report_water_leak
      target: Hier läuft Wasser aus.
      english: There’s a water leak.
      responses:
        - target: Drehen Sie den Haupthahn zu, ich komme.
          meaning: Turn off the stopcock; I’m coming.
        - target: Wo genau?
          meaning: Where exactly?
          answers:
            - target: Im Bad.
              english: In the bathroom.
            - target: In der Küche.
              english: In the kitchen.
            - target: An der Decke.
              english: In the ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Die Toilette ist verstopft.
      english: The toilet is blocked.
      responses:
        - target: Bitte nicht mehr spülen.
          meaning: Please don’t flush again.
        - target: Ich schicke einen Installateur.
          meaning: I’ll send a plumber.
    report-gas-smell:
      intent: report_gas_smell
      target: Es riecht nach Gas.
      english: I can smell gas.
      responses:
        - target: Keine Schalter anfassen, Fenster auf und sofort raus!
          meaning: Don’t touch any switches, open the windows and get out now!
        - target: Rufen Sie von draußen die Feuerwehr.
          meaning: Call the fire brigade from outside.
    report-locked-out:
      intent: report_locked_out
      target: Ich habe mich ausgesperrt.
      english: I’ve locked myself out.
      responses:
        - target: Ich bringe den Ersatzschlüssel.
          meaning: I’ll bring the spare key.
        - target: Steckt der Schlüssel innen?
          meaning: Is the key in the lock on the inside?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    ask-launderette:
      intent: ask_launderette
      target: Wo kann ich meine Wäsche waschen?
      english: Where can I wash my clothes?
      responses:
        - target: In der Waschküche im Keller.
          meaning: In the laundry room in the basement.
        - target: Im Waschsalon an der Hauptstraße.
          meaning: At the launderette on the main road.
    departure-time:
      speakerRole: staff
      target: Wann reisen Sie ab?
      english: When are you leaving?
      responses:
        - target: '{day} um {time}.'
          meaning: '{day} at {time}.'
          slots: {day: on_day, time: clock=10:00}
        - target: Können wir länger bleiben?
          meaning: Can we stay longer?
    ask-leave-keys:
      intent: ask_leave_keys
      target: Wo soll ich die Schlüssel lassen?
      english: Where do I leave the keys?
      responses:
        - target: Einfach auf dem Küchentisch.
          meaning: Just on the kitchen table.
        - target: Werfen Sie sie in den Briefkasten.
          meaning: Drop them in the letter box.
  Hostels and camping:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Haben Sie ein Bett im Mehrbettzimmer?
      english: Do you have a bed in a dorm?
      responses:
        - target: Für wie viele Nächte?
          meaning: For how many nights?
          answers:
            - target: Für {nights}.
              english: For {nights}.
              slots: {nights: night_count}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
        - target: Heute ist alles belegt.
          meaning: We’re full tonight.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Gibt es ein Zimmer nur für Frauen?
      english: Is there a women-only dorm?
      responses:
        - target: Ja, mit vier Betten.
          meaning: Yes, with four beds.
        - target: Nein, unsere Zimmer sind gemischt.
          meaning: No, our dorms are mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Darf ich die Küche benutzen?
      english: Can I use the kitchen?
      responses:
        - target: Ja, bitte danach abspülen.
          meaning: Yes; please wash up afterwards.
        - target: Wir haben keine Gästeküche.
          meaning: We don’t have a guest kitchen.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Haben Sie einen Platz für ein Zelt?
      english: Do you have a pitch for a tent?
      responses:
        - target: Für wie viele Personen?
          meaning: For how many people?
          answers:
            - target: Für {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Nur für mich.
              english: Just for me.
        - target: Ja, hinten auf der Wiese.
          meaning: Yes, on the grass at the back.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Haben Sie einen Stellplatz mit Strom für ein Wohnmobil?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Ja, Strom wird extra abgerechnet.
          meaning: Yes; electricity is charged separately.
        - target: Nur noch ohne Strom.
          meaning: Only without electricity now.
    ask-showers:
      intent: ask_showers
      target: Wo sind die Duschen?
      english: Where are the showers?
      responses:
        - target: Dort hinten, neben den Toiletten.
          meaning: Back there, next to the toilets.
        - target: Gleich links. Sie brauchen dafür Münzen.
          meaning: Just on the left. You need coins for them.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Dürfen wir hier grillen?
      english: Can we have a barbecue here?
      responses:
        - target: Ja, aber nur auf dem Grillplatz.
          meaning: Yes, but only in the barbecue area.
        - target: Nein, wegen der Brandgefahr ist das verboten.
          meaning: No, it’s forbidden because of the fire risk.
    ask-camper-service:
      intent: ask_camper_service
      target: Wo kann ich die Toilette vom Wohnmobil leeren und Wasser auffüllen?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: An der Station neben der Einfahrt.
          meaning: At the service point next to the entrance.
        - target: Das geht bei uns leider nicht.
          meaning: I’m afraid you can’t do that here.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Dürfen wir hier im Wohnmobil übernachten?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Ja, für eine Nacht geht das.
          meaning: Yes, that’s fine for one night.
        - target: Nein, nur auf dem Campingplatz.
          meaning: No, only at the campsite.
