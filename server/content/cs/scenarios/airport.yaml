note: >-
  Airport staff usually speak English, but “Dobrý den” is a welcome start. “Odlety” means departures and “Přílety” arrivals. The currency is
  the crown; when a cash machine offers to convert the amount for you, decline.
sections:
  Check-in:
    where-check-london:
      target: Kde je odbavení do Londýna?
      english: Where is check-in for London?
      responses:
        - target: Na konci haly vlevo.
          meaning: At the end of the hall on the left.
        - target: Ještě není otevřené.
          meaning: It isn’t open yet.
    am-right-terminal:
      target: Jsem na správném terminálu?
      english: Am I at the right terminal?
      responses:
        - target: Ano, jste.
          meaning: Yes, you are.
        - target: Ne, musíte na jedničku.
          meaning: No, you need terminal one.
    where-flying-today:
      speakerRole: staff
      target: Kam dnes letíte?
      english: Where are you flying today?
      responses:
        - target: Do Londýna.
          meaning: To London.
        - target: Do Dublinu, s přestupem.
          meaning: To Dublin, with a connection.
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: to_country}
    sit-together:
      intent: ask_seats_together
      target: Můžeme sedět vedle sebe?
      english: Can we sit together?
      responses:
        - target: Ano, v řadě dvanáct.
          meaning: Yes, in row twelve.
        - target: Jen přes uličku.
          meaning: Only across the aisle.
    still-aisle-seat:
      target: Máte ještě sedadlo do uličky?
      english: Is there still an aisle seat?
      responses:
        - target: Jedno vzadu.
          meaning: One at the back.
        - target: Let je úplně plný.
          meaning: The flight is completely full.
    print-boarding-pass:
      target: Vytisknete mi palubní lístek?
      english: Could you print my boarding pass?
      responses:
        - target: Ano, dejte mi pas.
          meaning: Yes, give me your passport.
        - target: Je to za poplatek.
          meaning: There’s a fee for that.
    booked-special-assistance:
      target: Mám objednanou asistenci.
      english: I’ve booked special assistance.
      responses:
        - target: Posaďte se, přijdou pro vás.
          meaning: Take a seat. They’ll come for you.
        - target: Potřebujete vozík?
          meaning: Do you need a wheelchair?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, mám vlastní.
              english: No, I have my own.
            - target: Ne, stačí doprovod.
              english: No, someone to go with me is enough.
    ask-check-in-desk:
      intent: ask_check_in_desk
      target: Kde se můžu odbavit?
      english: Where do I check in?
      responses:
        - target: Čísla přepážek jsou na tabuli.
          meaning: The desk numbers are on the board.
        - target: Kam letíte?
          meaning: Where are you flying to?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: to_country}
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
    state-special-assistance:
      intent: state_special_assistance
      target: Mám objednanou asistenci s invalidním vozíkem.
      english: I’ve booked wheelchair assistance.
      responses:
        - target: Asistent tu bude za chvíli.
          meaning: The assistant will be here shortly.
        - target: Nevidím to tu, ale zavolám jim.
          meaning: I can’t see it here, but I’ll ring them.
  Luggage:
    check-in-bags:
      intent: check_in_bags
      target: Chci odbavit {bags}.
      english: I have {bags} to check in.
      slots: {bags: bags}
      responses:
        - target: Na pás, prosím.
          meaning: On the belt, please.
        - target: To nemáte v ceně letenky.
          meaning: That isn’t included in your fare.
    how-many-bags-checking:
      speakerRole: staff
      target: Kolik zavazadel odbavujete?
      english: How many bags are you checking in?
      responses:
        - target: '{bags}.'
          meaning: '{bags}.'
          slots: {bags: bags=1}
        - target: Mám jen příruční.
          meaning: I only have hand luggage.
    three-kilos-over:
      speakerRole: staff
      target: Kufr má o tři kila víc.
      english: Your case is three kilos over.
      responses:
        - target: Něco přendám.
          meaning: I’ll move some things.
        - target: Kolik se doplácí?
          meaning: How much extra is it?
    take-board:
      intent: ask_cabin_bag
      target: Můžu si to vzít na palubu?
      english: Can I take this on board?
      responses:
        - target: Ano, dejte to pod sedadlo.
          meaning: Yes, put it under the seat.
        - target: Ne, to se musí odbavit.
          meaning: No, that has to be checked in.
    case-checked-all-way:
      target: Poletí kufr až do cíle?
      english: Is my case checked all the way through?
      responses:
        - target: Ano, vyzvednete si ho až tam.
          meaning: Yes, you only collect it there.
        - target: Ne, musíte si ho vyzvednout.
          meaning: No, you have to collect it.
    where-oversized-luggage-go:
      target: Kam se dávají nadměrná zavazadla?
      english: Where does oversized luggage go?
      responses:
        - target: K poslední přepážce.
          meaning: To the last desk.
        - target: Nejdřív je tady zvážíme.
          meaning: We’ll weigh it here first.
    keep-pushchair-up-plane:
      intent: ask_pushchair_to_gate
      target: Můžu si vzít kočárek až k letadlu?
      english: Can I take the pushchair right up to the plane?
      responses:
        - target: Ano, dám na něj štítek.
          meaning: Yes, I’ll put a tag on it.
        - target: Jen skládací.
          meaning: Only a folding one.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Můj invalidní vozík je poškozený.
      english: My wheelchair has been damaged.
      responses:
        - target: Sepíšeme o tom protokol.
          meaning: We’ll make out a report.
        - target: Půjčíme vám náhradní.
          meaning: We’ll lend you a replacement.
  Security and passports:
    need-take-out-liquids:
      target: Musím vyndat tekutiny?
      english: Do I need to take out liquids?
      responses:
        - target: Ano, i počítač.
          meaning: Yes, and your laptop.
        - target: Nechte všechno v tašce.
          meaning: Leave everything in the bag.
    bag-yours:
      speakerRole: staff
      target: Je tahle taška vaše?
      english: Is this bag yours?
      responses:
        - target: Ano, mám ji otevřít?
          meaning: Yes, shall I open it?
        - target: Ne, moje je ta modrá.
          meaning: No, mine is the blue one.
    take-off-belt-shoes:
      speakerRole: staff
      target: Sundejte si pásek a boty.
      english: Take off your belt and shoes.
      responses:
        - target: Hodinky taky?
          meaning: My watch too?
        - target: Můžu si k tomu sednout?
          meaning: May I sit down to do it?
    these-medicines:
      target: Tohle jsou moje léky.
      english: These are my medicines.
      responses:
        - target: Máte zprávu od lékaře?
          meaning: Do you have a doctor’s letter?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Dejte je zvlášť.
          meaning: Put them through separately.
    pacemaker:
      intent: declare_pacemaker
      target: Mám kardiostimulátor.
      english: I have a pacemaker.
      responses:
        - target: Pojďte tudy, mimo rám.
          meaning: Come this way, around the scanner.
        - target: Máte k němu kartičku?
          meaning: Do you have the card for it?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
    flight-leaves-soon-let:
      intent: ask_go_ahead
      target: Za chvíli mi to letí, pustíte mě?
      english: My flight leaves soon. Will you let me through?
      responses:
        - target: Jasně, běžte.
          meaning: Sure, go on.
        - target: Já taky spěchám.
          meaning: I’m in a hurry too.
    where-claim-tax-refund:
      target: Kde se vyřizuje vrácení daně?
      english: Where do I claim a tax refund?
      responses:
        - target: Nejdřív na celnici.
          meaning: At customs first.
        - target: Až za pasovou kontrolou.
          meaning: After passport control.
    declare-medicines:
      intent: declare_medicines
      target: Tohle jsou moje léky a mám na ně předpis.
      english: These are my medicines, and I have a prescription for them.
      responses:
        - target: V pořádku, jen je zkontrolujeme.
          meaning: That’s fine. We’ll just check them.
        - target: Ukažte mi ho, prosím.
          meaning: Please show it to me.
  At the gate:
    which-way-gate:
      target: Kudy k mému východu?
      english: Which way to my gate?
      responses:
        - target: Rovně, asi pět minut.
          meaning: Straight on, about five minutes.
        - target: Ukažte mi palubní lístek.
          meaning: Show me your boarding pass.
    when-boarding-start:
      answerInput: time
      target: Kdy začíná nástup?
      english: When does boarding start?
      responses:
        - target: Za půl hodiny.
          meaning: In half an hour.
        - target: Už se nastupuje.
          meaning: It’s boarding now.
    flight-time:
      intent: ask_flight_delayed
      target: Letí to načas?
      english: Is the flight on time?
      responses:
        - target: Zatím ano.
          meaning: So far, yes.
        - target: Má hodinu zpoždění.
          meaning: It’s an hour late.
    where-fill-up-water:
      target: Kde si můžu natočit vodu?
      english: Where can I fill up with water?
      responses:
        - target: Pítko je u toalet.
          meaning: There’s a fountain by the toilets.
        - target: Zeptejte se v kavárně.
          meaning: Ask at the café.
    flight-cancelled-what-now:
      intent: report_flight_cancelled
      target: Zrušili mi let, co teď?
      english: My flight is cancelled. What now?
      responses:
        - target: Dáme vás na ranní let.
          meaning: We’ll put you on the morning flight.
        - target: Zavolejte své letecké společnosti.
          meaning: Ring your airline.
    get-meal-voucher:
      target: Dostaneme poukaz na jídlo?
      english: Will we get a meal voucher?
      responses:
        - target: Ano, tady u přepážky.
          meaning: Yes, here at the desk.
        - target: Schovejte si účtenky.
          meaning: Keep your receipts.
    arrange-hotel:
      target: Zajistíte nám hotel?
      english: Will you arrange a hotel for us?
      responses:
        - target: Ano, i dopravu.
          meaning: Yes, and transport.
        - target: Najděte si ho, proplatíme to.
          meaning: Find one and we’ll reimburse you.
    make-connecting-flight:
      target: Stihnu navazující let?
      english: Will I make my connecting flight?
      responses:
        - target: Mělo by to vyjít.
          meaning: It should work out.
        - target: Asi ne, najdu vám jiný.
          meaning: Probably not. I’ll find you another.
    ask-gate:
      intent: ask_gate
      target: Ze kterého východu mi to letí?
      english: Which gate is my flight?
      responses:
        - target: Z východu číslo sedm.
          meaning: Gate number seven.
        - target: Ještě to nevyhlásili.
          meaning: It hasn’t been announced yet.
    report-missed-flight:
      intent: report_missed_flight
      target: Uletělo mi letadlo.
      english: I’ve missed my flight.
      responses:
        - target: Podívám se na další let.
          meaning: I’ll look for the next flight.
        - target: Budete si muset koupit novou letenku.
          meaning: You’ll have to buy a new ticket.
    ask-delay-vouchers:
      intent: ask_delay_vouchers
      target: Zajistíte nám jídlo a hotel?
      english: Will you provide meals and a hotel?
      responses:
        - target: Ano, tady jsou poukazy.
          meaning: Yes, here are the vouchers.
        - target: Zatím jen občerstvení.
          meaning: Only refreshments for now.
    ask-rebooking:
      intent: ask_rebooking
      target: Můžete mě přesunout na nejbližší let?
      english: Can you put me on the next flight?
      responses:
        - target: Moment, podívám se.
          meaning: One moment, I’ll check.
        - target: Volné místo je až zítra.
          meaning: There’s no free seat until tomorrow.
  Border:
    which-queue-british-passports:
      target: Která fronta je pro britské pasy?
      english: Which queue is for British passports?
      responses:
        - target: Ta pro všechny pasy.
          meaning: The one for all passports.
        - target: Nejdřív jděte ke kiosku.
          meaning: Go to the kiosk first.
    how-long-staying:
      speakerRole: staff
      target: Jak dlouho se zdržíte?
      english: How long are you staying?
      responses:
        - target: Týden, na dovolené.
          meaning: A week, on holiday.
        - target: Tři dny, pracovně.
          meaning: Three days, on business.
        - target: Jsem tu {period}.
          meaning: I’m here {period}.
          slots: {period: for_period}
    state-trip-purpose:
      intent: state_trip_purpose
      target: Jsem tu na dovolené a zůstanu {duration}.
      english: I’m here on holiday and staying {duration}.
      slots: {duration: stay_duration}
      responses:
        - target: Máte zpáteční letenku?
          meaning: Do you have a return ticket?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ještě ne.
              english: Not yet.
        - target: Děkuji, příjemný pobyt.
          meaning: Thank you, enjoy your stay.
    state-business-trip:
      intent: state_business_trip
      target: Jsem tu služebně.
      english: I’m here on business.
      responses:
        - target: Jak dlouho se zdržíte?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: stay_duration=two_days}
            - target: Odlétám {day}.
              english: I fly out {day}.
              slots: {day: on_day=friday}
        - target: Ukažte mi prosím zvací dopis.
          meaning: Please show me your letter of invitation.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Potřebujete moje otisky prstů a fotografii?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Ano, přiložte prsty a dívejte se do kamery.
          meaning: Yes, place your fingers here and look at the camera.
        - target: Ne, už je v systému máme.
          meaning: No, we already have them on the system.
    nothing-declare:
      intent: declare_nothing
      target: Nemám nic k proclení.
      english: I have nothing to declare.
      responses:
        - target: Můžete jít.
          meaning: You may go.
        - target: I tak prosím otevřete kufr.
          meaning: Please open your case anyway.
  Arriving:
    which-belt-cases:
      intent: ask_baggage_belt
      target: Na kterém pásu budou kufry?
      english: Which belt will the cases be on?
      responses:
        - target: Na trojce.
          meaning: On number three.
        - target: Sledujte obrazovku.
          meaning: Watch the screen.
    suitcase-hasn-arrived:
      intent: report_lost_luggage
      target: Nepřiletěl mi kufr.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Máte zavazadlový lístek?
          meaning: Do you have the baggage tag?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Nemůžu ho najít.
              english: I can’t find it.
        - target: Jak vypadá?
          meaning: What does it look like?
          answers:
            - target: Má {colour} barvu.
              english: It’s {colour}.
              slots: {colour: colour}
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
    luggage-damaged:
      intent: report_damaged_luggage
      target: Mám poškozené zavazadlo.
      english: My luggage is damaged.
      responses:
        - target: Sepíšeme protokol.
          meaning: We’ll write a report.
        - target: Ukažte mi kde.
          meaning: Show me where.
    deliver-hotel:
      intent: ask_luggage_delivery
      target: Doručíte mi ho do hotelu?
      english: Will you deliver it to my hotel?
      responses:
        - target: Ano, napište adresu.
          meaning: Yes, write down the address.
        - target: Nejdřív zítra večer.
          meaning: Tomorrow evening at the earliest.
    where-cash-machine-run:
      target: Kde je bankomat nějaké banky?
      english: Where is a cash machine run by a bank?
      responses:
        - target: V příletové hale.
          meaning: In the arrivals hall.
        - target: Až ve městě.
          meaning: Not until you’re in town.
    where-car-hire-desks:
      target: Kde jsou půjčovny aut?
      english: Where are the car hire desks?
      responses:
        - target: Naproti terminálu.
          meaning: Opposite the terminal.
        - target: Přijedou pro vás sem.
          meaning: They’ll come here for you.
    car-motorway-vignette:
      target: Má to auto dálniční známku?
      english: Does the car have a motorway vignette?
      responses:
        - target: Ano, elektronickou.
          meaning: Yes, an electronic one.
        - target: Jen pro Česko.
          meaning: Only for Czechia.
    sell-data-sim-cards:
      target: Prodáváte datové simky?
      english: Do you sell data SIM cards?
      responses:
        - target: Ano, na jak dlouho?
          meaning: Yes, for how long?
          answers:
            - target: '{period}.'
              english: '{period}.'
              slots: {period: for_period}
            - target: Ještě nevím.
              english: I don’t know yet.
        - target: Zkuste trafiku.
          meaning: Try the newsagent.
    how-get-into-town:
      intent: ask_way_into_town
      target: Jak se odsud dostanu do města?
      english: How do I get into town from here?
      responses:
        - target: Zastávka je před halou.
          meaning: The stop is in front of the hall.
        - target: Takhle pozdě jen taxíkem.
          meaning: Only by taxi this late.
    left-phone-plane:
      target: V letadle mi zůstal telefon.
      english: I left my phone on the plane.
      responses:
        - target: Na kterém sedadle?
          meaning: At which seat?
          answers:
            - target: Tady je palubní lístek.
              english: Here’s my boarding pass.
            - target: Už si nepamatuji.
              english: I don’t remember.
        - target: Zavolám posádce.
          meaning: I’ll call the crew.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Nedorazil nám kočárek.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Zkuste výdej nadměrných zavazadel.
          meaning: Try the oversized baggage point.
        - target: Sepíšeme o tom protokol.
          meaning: We’ll make out a report.
