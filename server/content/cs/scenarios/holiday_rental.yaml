note: >-
  Hosts must register foreign guests, so expect to give your passport details and perhaps pay a small local tax. Take your shoes off at the
  door, as Czechs do, and keep quiet from ten at night until six. Street bins are yellow for plastic, blue for paper and green for glass.
sections:
  Arriving:
    when-arriving:
      speakerRole: staff
      target: V kolik dorazíte?
      english: What time will you arrive?
      responses:
        - target: Asi {time}.
          meaning: '{time} or so.'
          slots: {time: at_time=15:00}
        - target: Dáme vám vědět z cesty.
          meaning: We’ll let you know on the way.
    passports-for-register:
      speakerRole: staff
      target: Potřebuji vaše pasy kvůli evidenci hostů.
      english: I need your passports for the guest register.
      responses:
        - target: Tady jsou.
          meaning: Here they are.
        - target: Údaje už jsme vyplnili přes internet.
          meaning: We’ve already filled in the details online.
    shoes-off:
      speakerRole: staff
      target: Zujte se prosím v předsíni.
      english: Please take your shoes off in the hall.
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Máte pantofle?
          meaning: Do you have slippers?
    state-arrival-time:
      intent: state_arrival_time
      target: Dorazíme asi {time}.
      english: We’ll arrive {time} or so.
      slots: {time: at_time=15:00}
      responses:
        - target: Budu na vás čekat.
          meaning: I’ll be waiting for you.
        - target: To tam nebudu, klíče nechám ve schránce.
          meaning: I won’t be there then. I’ll leave the keys in the box.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Kde si vyzvednu klíče?
      english: Where do I collect the keys?
      responses:
        - target: Ve schránce na kód u dveří.
          meaning: From the key safe by the door.
        - target: Předám vám je osobně.
          meaning: I’ll hand them over in person.
    ask-door-code:
      intent: ask_door_code
      target: Jaký je kód ke dveřím?
      english: What’s the door code?
      responses:
        - target: Pošlu vám ho ve zprávě.
          meaning: I’ll send it to you in a message.
        - target: Kód není, přiložte čip.
          meaning: There’s no code. Use the fob.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Vedou k bytu nějaké schody?
      english: Are there any steps up to the flat?
      responses:
        - target: Ano, tři patra bez výtahu.
          meaning: Yes, three floors with no lift.
        - target: Ne, výtah jede až ke dveřím.
          meaning: No, the lift goes right to the door.
  In the flat:
    ask-appliance-use:
      intent: ask_appliance_use
      target: Jak funguje {appliance}?
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Ukážu vám to.
          meaning: I’ll show you.
        - target: Návod je v deskách na stole.
          meaning: The instructions are in the folder on the table.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Kam se vynášejí odpadky?
      english: Where does the rubbish go?
      responses:
        - target: Popelnice jsou na dvoře.
          meaning: The bins are in the yard.
        - target: Tříděný odpad patří do kontejnerů na ulici.
          meaning: Recycling goes in the containers in the street.
    ask-launderette:
      intent: ask_launderette
      target: Kde si můžu vyprat?
      english: Where can I wash my clothes?
      responses:
        - target: Pračka je v koupelně.
          meaning: The washing machine is in the bathroom.
        - target: V samoobslužné prádelně za rohem.
          meaning: At the launderette round the corner.
    when-leaving:
      speakerRole: staff
      target: Kdy budete odjíždět?
      english: When will you be leaving?
      responses:
        - target: '{day} {time}.'
          meaning: '{day} {time}.'
          slots: {day: on_day, time: at_time=10:00}
        - target: Můžeme zůstat do oběda?
          meaning: Can we stay until lunchtime?
    ask-leave-keys:
      intent: ask_leave_keys
      target: Kde mám nechat klíče?
      english: Where do I leave the keys?
      responses:
        - target: Na stole, a zabouchněte dveře.
          meaning: On the table, and pull the door shut.
        - target: Vraťte je do schránky.
          meaning: Put them back in the box.
    ask-deposit-return:
      intent: ask_deposit_return
      target: Kdy dostanu zpátky kauci?
      english: When do I get the deposit back?
      responses:
        - target: Při odjezdu.
          meaning: When you leave.
        - target: Do týdne vám přijde na účet.
          meaning: It will reach your account within a week.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Nejde elektřina.
      english: There’s no electricity.
      responses:
        - target: Zkuste jističe v předsíni.
          meaning: Try the trip switches in the hall.
        - target: Výpadek je v celé ulici.
          meaning: The whole street has a power cut.
    report-water-leak:
      intent: report_water_leak
      target: Uniká tu voda.
      english: There’s a water leak.
      responses:
        - target: Zavřete hlavní uzávěr, hned přijedu.
          meaning: Turn off the stopcock. I’ll come at once.
        - target: Odkud?
          meaning: Where from?
          answers:
            - target: Ze stropu.
              english: From the ceiling.
            - target: V koupelně.
              english: In the bathroom.
            - target: V kuchyni.
              english: In the kitchen.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Ucpal se záchod.
      english: The toilet is blocked.
      responses:
        - target: Pošlu instalatéra.
          meaning: I’ll send a plumber.
        - target: Zvon je pod umyvadlem.
          meaning: The plunger is under the basin.
    report-gas-smell:
      intent: report_gas_smell
      target: Cítím plyn.
      english: I can smell gas.
      responses:
        - target: Otevřete okna, nic nezapínejte a jděte ven.
          meaning: Open the windows, switch nothing on and go outside.
        - target: Hned jděte ven a odtamtud volejte hasiče.
          meaning: Go outside at once and call the fire brigade from there.
    report-locked-out:
      intent: report_locked_out
      target: Zabouchly se mi dveře a klíče jsou uvnitř.
      english: I’ve locked myself out. The keys are inside.
      responses:
        - target: Přivezu náhradní.
          meaning: I’ll bring the spare set.
        - target: Náhradní má sousedka.
          meaning: The neighbour has a spare set.
  Hostels and campsites:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Máte volné lůžko ve společném pokoji?
      english: Do you have a bed in a dorm?
      responses:
        - target: Ano, na kolik nocí?
          meaning: Yes, for how many nights?
          answers:
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: for_nights=2}
            - target: Ještě nevím.
              english: I don’t know yet.
        - target: Zbyl jen soukromý pokoj.
          meaning: There’s only a private room left.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Máte společný pokoj jen pro ženy?
      english: Is there a women-only dorm?
      responses:
        - target: Ano, pro šest osob.
          meaning: Yes, it sleeps six.
        - target: Ne, všechny jsou smíšené.
          meaning: No, they’re all mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Můžu používat kuchyň?
      english: Can I use the kitchen?
      responses:
        - target: Ano, jen po sobě umyjte nádobí.
          meaning: Yes, just wash up afterwards.
        - target: Máme jen konvici a mikrovlnku.
          meaning: We only have a kettle and a microwave.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Máte místo pro stan?
      english: Do you have a pitch for a tent?
      responses:
        - target: Ano, postavte si ho, kde chcete.
          meaning: Yes, pitch it wherever you like.
        - target: Pro kolik osob?
          meaning: For how many people?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: for_people}
            - target: Jen pro mě.
              english: Just for me.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Máte místo s elektrickou přípojkou pro obytné auto?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Ano, elektřina se platí zvlášť.
          meaning: Yes, electricity is charged separately.
        - target: Už jen bez přípojky.
          meaning: Only ones without a hook-up now.
    light-campfire:
      target: Smí se tu rozdělat oheň?
      english: May we light a fire here?
      responses:
        - target: Jen v ohništi.
          meaning: Only in the fire pit.
        - target: Teď ne, je sucho.
          meaning: Not now. It’s too dry.
    ask-showers:
      intent: ask_showers
      target: Kde jsou sprchy?
      english: Where are the showers?
      responses:
        - target: Vedle toalet.
          meaning: Next to the toilets.
        - target: Za recepcí. Jsou na žetony.
          meaning: Behind reception. They take tokens.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Můžeme tady grilovat?
      english: Can we have a barbecue here?
      responses:
        - target: Ano, ale jen u ohniště.
          meaning: Yes, but only by the fire pit.
        - target: Ne, teď je zákaz.
          meaning: No, there’s a ban at the moment.
    ask-camper-service:
      intent: ask_camper_service
      target: Kde můžu vylít chemický záchod a doplnit vodu?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: Výlevka i voda jsou u vjezdu.
          meaning: The disposal point and water are by the entrance.
        - target: Máme tu jen vodu.
          meaning: We only have water here.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Můžeme tady přespat v obytném autě?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Ano, na jednu noc.
          meaning: Yes, for one night.
        - target: Ne, musíte do kempu.
          meaning: No, you have to go to a campsite.
