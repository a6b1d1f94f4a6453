note: >-
  Say “Dobrý den” at the ticket desk and to the room attendants. Many museums close on Mondays, and castle interiors are often shown only on
  timed tours and shut for winter. If the tour is in Czech, ask for the English text.
sections:
  Tickets:
    two-adult-tickets:
      intent: buy_museum_tickets
      target: '{tickets}, prosím.'
      english: '{tickets}, please.'
      slots: {tickets: adult_tickets}
      responses:
        - target: Jen na stálou expozici?
          meaning: Just for the permanent collection?
          answers:
            - target: Ano, jen na ni.
              english: Yes, just that.
            - target: Ne, na všechno.
              english: No, for everything.
        - target: I na výstavu?
          meaning: For the exhibition too?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
    full-price-reduced:
      speakerRole: staff
      target: Plné, nebo snížené?
      english: Full price or reduced?
      responses:
        - target: Jedno plné, jedno snížené.
          meaning: One full, one reduced.
        - target: Kdo má nárok na slevu?
          meaning: Who qualifies for a discount?
    student-discount:
      intent: ask_student_discount
      target: Máte studentskou slevu?
      english: Is there a student discount?
      responses:
        - target: Ano, s průkazem.
          meaning: Yes, with a card.
        - target: Jen do dvaceti šesti let.
          meaning: Only up to twenty-six.
    family-ticket:
      target: Máte rodinné vstupné?
      english: Do you have a family ticket?
      responses:
        - target: Ano, až pro tři děti.
          meaning: Yes, for up to three children.
        - target: Ne, ale děti mají vstup zdarma.
          meaning: No, but children get in free.
    ticket-phone:
      target: Vstupenku mám v mobilu.
      english: My ticket is on my phone.
      responses:
        - target: Jděte rovnou ke vchodu.
          meaning: Go straight to the entrance.
        - target: Zvětšete mi ten kód.
          meaning: Enlarge the code for me.
    when-last-entry:
      intent: ask_last_entry
      target: Kdy je poslední vstup?
      english: When is last entry?
      responses:
        - target: Hodinu před zavřením.
          meaning: An hour before closing.
        - target: Dnes už to nestihnete.
          meaning: You’re too late for today.
    open-mondays:
      target: Máte otevřeno i v pondělí?
      english: Are you open on Mondays?
      responses:
        - target: Ano, denně.
          meaning: Yes, daily.
        - target: Ne, od úterý do neděle.
          meaning: No, Tuesday to Sunday.
    leave-come-back:
      target: Můžu odejít a vrátit se?
      english: Can I leave and come back?
      responses:
        - target: Ano, lístek platí celý den.
          meaning: Yes, the ticket is valid all day.
        - target: Ne, je na jeden vstup.
          meaning: No, it’s for one entry.
    state-online-booking:
      intent: state_online_booking
      target: Mám rezervaci přes internet.
      english: I’ve booked online.
      responses:
        - target: Ukažte mi prosím kód.
          meaning: Please show me the code.
        - target: Na jaké jméno?
          meaning: In what name?
          answers:
            - target: Na jméno {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
    ask-senior-discount:
      intent: ask_senior_discount
      target: Máte slevu pro seniory?
      english: Is there a discount for seniors?
      responses:
        - target: Ano, od pětašedesáti let.
          meaning: Yes, from sixty-five.
        - target: Ne, vstupné je jednotné.
          meaning: No, there’s one price for everyone.
    ask-children-free:
      intent: ask_children_free
      target: Mají děti vstup zdarma?
      english: Do children get in free?
      responses:
        - target: Do šesti let ano.
          meaning: Under six, yes.
        - target: Ne, platí snížené vstupné.
          meaning: No, they pay the reduced price.
    ask-companion-free:
      intent: ask_companion_free
      target: Platí doprovod návštěvníka s postižením vstupné?
      english: Does a disabled visitor’s companion pay?
      responses:
        - target: Ne, doprovod má vstup zdarma.
          meaning: No, the companion gets in free.
        - target: Platí snížené, ukažte mi prosím průkaz.
          meaning: They pay the reduced price. Please show me the disability card.
  Tours:
    which-tour-route-want:
      speakerRole: staff
      target: Který okruh chcete?
      english: Which tour route do you want?
      responses:
        - target: Ten základní.
          meaning: The basic one.
        - target: Jaký je mezi nimi rozdíl?
          meaning: What’s the difference between them?
    go-round-without-guide:
      target: Dá se jít bez průvodce?
      english: Can I go round without a guide?
      responses:
        - target: Ano, vlastním tempem.
          meaning: Yes, at your own pace.
        - target: Dovnitř jen s průvodcem.
          meaning: Inside only with a guide.
    when-tour-english:
      intent: ask_guided_tour_time
      target: Kdy je prohlídka v angličtině?
      english: When is the tour in English?
      responses:
        - target: Ve dvě hodiny.
          meaning: At two o’clock.
        - target: Dnes jsou jen české.
          meaning: They’re all in Czech today.
    borrow-english-text:
      target: Půjčíte mi anglický text?
      english: Could I borrow the English text?
      responses:
        - target: Ano, na konci ho vraťte.
          meaning: Yes, return it at the end.
        - target: Načtěte si tenhle kód.
          meaning: Scan this code.
    audio-guide:
      target: Máte audioprůvodce?
      english: Is there an audio guide?
      responses:
        - target: Ano, v jakém jazyce?
          meaning: Yes, in which language?
          answers:
            - target: V angličtině.
              english: In English.
            - target: Jaké jazyky máte?
              english: Which languages do you have?
        - target: Jen jako aplikaci.
          meaning: Only as an app.
    how-long-visit-take:
      answerInput: number
      target: Jak dlouho trvá prohlídka?
      english: How long does the visit take?
      responses:
        - target: Padesát minut.
          meaning: Fifty minutes.
        - target: Počítejte se dvěma hodinami.
          meaning: Allow two hours.
    ask-audio-guide:
      intent: ask_audio_guide
      target: Máte audioprůvodce v angličtině?
      english: Do you have an audio guide in English?
      responses:
        - target: Ano, tady jsou k němu sluchátka.
          meaning: Yes, here are the headphones for it.
        - target: Anglicky máme jen tištěný text.
          meaning: We only have a printed text in English.
  Going in:
    leave-rucksack-cloakroom:
      speakerRole: staff
      target: Batoh si prosím nechte v šatně.
      english: Please leave your rucksack in the cloakroom.
      responses:
        - target: Kde je šatna?
          meaning: Where’s the cloakroom?
        - target: Mám v něm léky.
          meaning: I have medicines in it.
    need-coin-locker:
      target: Potřebuji do skříňky minci?
      english: Do I need a coin for the locker?
      responses:
        - target: Ano, deset korun.
          meaning: Yes, ten crowns.
        - target: Ne, je na kód.
          meaning: No, it uses a code.
    put-overshoes:
      speakerRole: staff
      target: Obujte si prosím návleky.
      english: Please put on the overshoes.
      responses:
        - target: Přes boty?
          meaning: Over my shoes?
        - target: Máte větší?
          meaning: Do you have bigger ones?
    where-tour-start:
      target: Kde prohlídka začíná?
      english: Where does the tour start?
      responses:
        - target: Na nádvoří.
          meaning: In the courtyard.
        - target: Počkejte tady u dveří.
          meaning: Wait here by the door.
    route-step-free:
      intent: ask_step_free_route
      target: Je trasa bezbariérová?
      english: Is the route step-free?
      responses:
        - target: Ano, všude je výtah.
          meaning: Yes, there’s a lift to every part.
        - target: Jen přízemí.
          meaning: Only the ground floor.
    got-floor-plan:
      target: Máte plánek budovy?
      english: Have you got a floor plan?
      responses:
        - target: Tady, je zdarma.
          meaning: Here, it’s free.
        - target: Visí u schodů.
          meaning: It’s on the wall by the stairs.
    photography-allowed:
      intent: ask_photos_allowed
      target: Smí se tu fotit?
      english: Is photography allowed?
      responses:
        - target: Ano, bez blesku.
          meaning: Yes, without flash.
        - target: Uvnitř ne.
          meaning: Not inside.
    take-pushchair:
      target: Můžeme dovnitř s kočárkem?
      english: Can we take the pushchair in?
      responses:
        - target: Ano, jeďte výtahem.
          meaning: Yes, take the lift.
        - target: Nechte ho u pokladny.
          meaning: Leave it at the ticket desk.
    anything-children:
      target: Máte něco pro děti?
      english: Is there anything for children?
      responses:
        - target: Pracovní listy a hernu.
          meaning: Activity sheets and a playroom.
        - target: Jen o víkendu.
          meaning: Only at weekends.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Kde je šatna?
      english: Where’s the cloakroom?
      responses:
        - target: Po schodech dolů.
          meaning: Down the stairs.
        - target: Šatnu nemáme, jen skříňky.
          meaning: We have no cloakroom, only lockers.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Můžu si půjčit invalidní vozík?
      english: Can I borrow a wheelchair?
      responses:
        - target: Ano, zdarma v šatně.
          meaning: Yes, free of charge at the cloakroom.
        - target: Vozík nemáme, jen skládací stoličky.
          meaning: We have no wheelchair, only folding stools.
  Inside:
    what-shouldn-miss:
      intent: ask_museum_highlights
      target: Co určitě stojí za vidění?
      english: What is really worth seeing?
      responses:
        - target: Velký sál v prvním patře.
          meaning: The great hall on the first floor.
        - target: Kolik máte času?
          meaning: How much time do you have?
          answers:
            - target: Asi hodinu.
              english: About an hour.
            - target: Celé odpoledne.
              english: All afternoon.
    which-way-go-next:
      target: Kudy se pokračuje?
      english: Which way do I go next?
      responses:
        - target: Těmi dveřmi vpravo.
          meaning: Through those doors on the right.
        - target: Tady už je konec.
          meaning: This is the end.
    original:
      target: Je to originál?
      english: Is this the original?
      responses:
        - target: Ano, je pravý.
          meaning: Yes, it’s genuine.
        - target: Ne, je to kopie.
          meaning: No, it’s a copy.
    which-century-from:
      target: Ze kterého je to století?
      english: Which century is it from?
      responses:
        - target: Ze čtrnáctého.
          meaning: The fourteenth.
        - target: Přesně se to neví.
          meaning: Nobody knows exactly.
    who-painted:
      target: Kdo to namaloval?
      english: Who painted this?
      responses:
        - target: Autor je neznámý.
          meaning: The artist is unknown.
        - target: Jméno je na cedulce.
          meaning: The name is on the label.
    what-was-used:
      target: K čemu to sloužilo?
      english: What was this used for?
      responses:
        - target: Tím se topilo.
          meaning: It was used for heating.
        - target: To vám řekne průvodce.
          meaning: The guide will tell you.
    don-touch:
      speakerRole: staff
      target: Nedotýkejte se, prosím.
      english: Please don’t touch.
      responses:
        - target: Promiňte.
          meaning: Sorry.
        - target: Můžu se podívat zblízka?
          meaning: May I look closely?
    why-room-closed:
      target: Proč je tenhle sál zavřený?
      english: Why is this room closed?
      responses:
        - target: Chystáme novou výstavu.
          meaning: We’re preparing a new exhibition.
        - target: Je tam svatba.
          meaning: There’s a wedding in there.
    sit-down-somewhere:
      target: Můžu si někde sednout?
      english: Can I sit down somewhere?
      responses:
        - target: Ve vedlejším sále je lavice.
          meaning: There’s a bench in the next room.
        - target: Přinesu vám židli.
          meaning: I’ll bring you a chair.
    may-leave-tour-early:
      target: Můžu prohlídku opustit dřív?
      english: May I leave the tour early?
      responses:
        - target: Ano, odemknu vám.
          meaning: Yes, I’ll unlock the door for you.
        - target: Až v další místnosti.
          meaning: Not until the next room.
    find-group:
      target: Nemůžu najít svou skupinu.
      english: I can’t find my group.
      responses:
        - target: Šli nahoru.
          meaning: They went upstairs.
        - target: Pojďte, dovedu vás tam.
          meaning: Come, I’ll take you there.
  Leaving:
    close-ten-minutes:
      speakerRole: staff
      target: Za deset minut zavíráme.
      english: We close in ten minutes.
      responses:
        - target: Už jdeme.
          meaning: We’re on our way.
        - target: Stihnu ještě obchod?
          meaning: Do I have time for the shop?
    cafe-here-too:
      target: Je tu i kavárna?
      english: Is there a café here too?
      responses:
        - target: Ano, v přízemí.
          meaning: Yes, on the ground floor.
        - target: Jen automat.
          meaning: Only a vending machine.
    sell-catalogue-english:
      target: Prodáváte katalog v angličtině?
      english: Do you sell a catalogue in English?
      responses:
        - target: Ano, tenhle.
          meaning: Yes, this one.
        - target: Ten je vyprodaný.
          meaning: That’s sold out.
    postcard-painting:
      target: Máte pohlednici s tímhle obrazem?
      english: Is there a postcard of this painting?
      responses:
        - target: Ve stojanu vlevo.
          meaning: In the rack on the left.
        - target: Jen plakát.
          meaning: Only a poster.
    souvenir-stamp:
      target: Dáte mi turistické razítko?
      english: Could I have the souvenir stamp?
      responses:
        - target: Leží tady na pultu.
          meaning: It’s here on the counter.
        - target: Máme jen nálepky.
          meaning: We only have stickers.
    open-locker:
      target: Nejde mi otevřít skříňka.
      english: I can’t open my locker.
      responses:
        - target: Jaké má číslo?
          meaning: What’s its number?
          answers:
            - target: Číslo {number}.
              english: Number {number}.
              slots: {number: number}
            - target: Ukážu vám ji.
              english: I’ll show you.
        - target: Dojdu pro klíč.
          meaning: I’ll fetch the key.
    thank-lovely-tour:
      target: Děkujeme za krásnou prohlídku.
      english: Thank you for a lovely tour.
      responses:
        - target: Rádo se stalo.
          meaning: My pleasure.
        - target: Přijeďte zase.
          meaning: Do come again.
