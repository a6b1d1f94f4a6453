note: >-
  Ask for “rodinné vstupné”, a family ticket, and carry proof of age or study for reductions. Czechs dress smartly for the theatre and
  concerts, leave coats in the cloakroom and face those already seated when edging along a row. Many lookout towers have only stairs.
sections:
  Tickets:
    how-many-tickets:
      speakerRole: staff
      target: Kolik vstupenek to bude?
      english: How many tickets?
      responses:
        - target: '{tickets}.'
          meaning: '{tickets}.'
          slots: {tickets: adult_tickets}
        - target: '{adults} a {children}.'
          meaning: '{adults} and {children}.'
          slots: {adults: adults, children: children}
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} a {children}, prosím.'
      english: '{adults} and {children}, please.'
      slots: {adults: adults, children: children}
      responses:
        - target: Podívám se, jestli se vám vyplatí rodinné.
          meaning: I’ll see whether a family ticket is better value.
        - target: Je někdo mladší tří let?
          meaning: Is anyone under three?
          answers:
            - target: Ano, jedno dítě.
              english: Yes, one child.
            - target: Ne, nikdo.
              english: No, nobody.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Máte ještě vstupenky?
      english: Are there any tickets left?
      responses:
        - target: Ano, na kdy?
          meaning: Yes, for when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Na nejbližší termín.
              english: For the earliest date.
        - target: Je vyprodáno.
          meaning: It’s sold out.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Prodáváte rodinnou vstupenku?
      english: Is there a family ticket?
      responses:
        - target: Ano, pro dva dospělé a dvě děti.
          meaning: Yes, for two adults and two children.
        - target: Ne, jen pro dospělé a pro děti zvlášť.
          meaning: No, only separate adult and child tickets.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Jdu si vyzvednout vstupenky.
      english: I’m here to collect my tickets.
      responses:
        - target: Na jaké jméno?
          meaning: In what name?
          answers:
            - target: Na jméno {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
        - target: Stačí je ukázat v mobilu.
          meaning: Just show them on your phone.
    ask-fast-track:
      intent: ask_fast_track
      target: Máte vstupenku s přednostním vstupem?
      english: Is there a fast-track ticket?
      responses:
        - target: Ano, za příplatek.
          meaning: Yes, for an extra charge.
        - target: Ne, fronta je pro všechny stejná.
          meaning: No, the queue is the same for everyone.
    ask-height-limit:
      intent: ask_height_limit
      target: Je tu omezení výšky nebo věku?
      english: Is there a height or age limit?
      responses:
        - target: Ano, od sto dvaceti centimetrů.
          meaning: Yes, from a hundred and twenty centimetres.
        - target: Ne, ale děti jen s doprovodem.
          meaning: No, but children must be accompanied.
  Going in:
    open-your-bag:
      speakerRole: staff
      target: Otevřete prosím tašku.
      english: Please open your bag.
      responses:
        - target: Prosím.
          meaning: Here you are.
        - target: Mám v ní léky.
          meaning: I have medicines in it.
    coats-to-cloakroom:
      speakerRole: staff
      target: Kabáty si prosím odložte v šatně.
      english: Please leave your coats in the cloakroom.
      responses:
        - target: Kde ji najdu?
          meaning: Where will I find it?
        - target: Platí se za ni?
          meaning: Is there a charge for it?
    ask-right-queue:
      intent: ask_right_queue
      target: Je tohle fronta ke vstupu?
      english: Is this the queue to get in?
      responses:
        - target: Ano, konec je tady.
          meaning: Yes, this is the end of it.
        - target: Ne, tahle je k pokladně.
          meaning: No, this one is for the ticket office.
    ask-bring-food:
      intent: ask_bring_food
      target: Můžeme si vzít vlastní jídlo?
      english: Can we bring our own food?
      responses:
        - target: Ano, klidně.
          meaning: Yes, by all means.
        - target: Dovnitř ne, jen vodu.
          meaning: Not inside. Only water.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: Jede nahoru výtah?
      english: Is there a lift to the top?
      responses:
        - target: Ano, za příplatek.
          meaning: Yes, for an extra charge.
        - target: Ne, musíte po schodech.
          meaning: No, you have to take the stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Máte místa pro vozíčkáře?
      english: Do you have wheelchair spaces?
      responses:
        - target: Ano, v přízemí, i pro doprovod.
          meaning: Yes, on the ground floor, with a seat for a companion.
        - target: Na dnešek jsou už obsazená.
          meaning: They’re all taken for today.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: Máte tu indukční smyčku pro nedoslýchavé?
      english: Is there a hearing loop?
      responses:
        - target: Ano, přepněte si naslouchátko.
          meaning: Yes, switch your hearing aid over.
        - target: Bohužel nemáme.
          meaning: I’m afraid not.
  Shows:
    ask-show-start:
      intent: ask_show_start
      target: V kolik hodin to začíná?
      english: What time does it start?
      responses:
        - target: V sedm, přijďte o čtvrt hodiny dřív.
          meaning: At seven. Come a quarter of an hour early.
        - target: Už to začalo.
          meaning: It has already started.
    ask-show-end:
      intent: ask_show_end
      target: V kolik to končí?
      english: What time does it finish?
      responses:
        - target: Kolem desáté.
          meaning: Around ten.
        - target: Trvá to dvě hodiny i s přestávkou.
          meaning: It lasts two hours, including the interval.
    ask-find-seat:
      intent: ask_find_seat
      target: Kde jsou tahle místa?
      english: Where are these seats?
      responses:
        - target: V přízemí, pátá řada vlevo.
          meaning: In the stalls, fifth row on the left.
        - target: Na balkoně, po schodech nahoru.
          meaning: In the balcony, up the stairs.
    english-surtitles:
      target: Budou k tomu anglické titulky?
      english: Will there be English surtitles?
      responses:
        - target: Ano, nad jevištěm.
          meaning: Yes, above the stage.
        - target: Ne, ale v programu je anglický obsah.
          meaning: No, but the programme has an English synopsis.
    ask-feeding-time:
      intent: ask_feeding_time
      target: Kdy se krmí zvířata?
      english: When are the animals fed?
      responses:
        - target: Nejbližší krmení je ve dvě.
          meaning: The next feed is at two.
        - target: Dnes už žádné krmení není.
          meaning: There are no more feeds today.
  Facilities:
    ask-quiet-space:
      intent: ask_quiet_space
      target: Je tu klidné místo, kde si můžeme odpočinout?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Ano, dovedu vás tam.
          meaning: Yes, I’ll take you there.
        - target: Největší klid je venku.
          meaning: It’s quietest outside.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Kde je obchod se suvenýry?
      english: Where’s the gift shop?
      responses:
        - target: U východu.
          meaning: By the exit.
        - target: Suvenýry prodáváme v pokladně.
          meaning: We sell souvenirs at the ticket office.
    ask-first-aid:
      intent: ask_first_aid
      target: Kde je stanoviště první pomoci?
      english: Where’s the first aid point?
      responses:
        - target: U hlavního vchodu.
          meaning: By the main entrance.
        - target: Zůstaňte tady, zavolám zdravotníka.
          meaning: Stay here. I’ll call a first-aider.
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Kde se můžu převléknout?
      english: Where can I get changed?
      responses:
        - target: Šatny jsou vzadu vpravo.
          meaning: The changing rooms are at the back, on the right.
        - target: V kabinkách u vchodu.
          meaning: In the cubicles by the entrance.
