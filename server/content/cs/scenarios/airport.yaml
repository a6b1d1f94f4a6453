note: Airport staff usually speak English, but “Dobrý den” is a welcome start. “Odlety” means departures and “Přílety” arrivals. The currency is the crown; when a cash machine offers to convert the amount for you, decline.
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
    how-many-bags-checking:
      speakerRole: staff
      target: Kolik zavazadel odbavujete?
      english: How many bags are you checking in?
      responses:
        - target: Jeden kufr.
          meaning: One suitcase.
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
      target: Můžu si to vzít na palubu?
      english: Can I take this on board?
      responses:
        - target: Ano, dejte to pod sedadlo.
          meaning: Yes, put it under the seat.
        - target: Ne, to se musí odbavit.
          meaning: No, that has to be checked in.
    sit-together:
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
      target: Můžu si vzít kočárek až k letadlu?
      english: Can I take the pushchair right up to the plane?
      responses:
        - target: Ano, dám na něj štítek.
          meaning: Yes, I’ll put a tag on it.
        - target: Jen skládací.
          meaning: Only a folding one.
    booked-special-assistance:
      target: Mám objednanou asistenci.
      english: I’ve booked special assistance.
      responses:
        - target: Posaďte se, přijdou pro vás.
          meaning: Take a seat. They’ll come for you.
        - target: Potřebujete vozík?
          meaning: Do you need a wheelchair?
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
        - target: Dejte je zvlášť.
          meaning: Put them through separately.
    pacemaker:
      target: Mám kardiostimulátor.
      english: I have a pacemaker.
      responses:
        - target: Pojďte tudy, mimo rám.
          meaning: Come this way, around the scanner.
        - target: Máte k němu kartičku?
          meaning: Do you have the card for it?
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
    flight-leaves-soon-let:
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
      target: Kdy začíná nástup?
      english: When does boarding start?
      responses:
        - target: Za půl hodiny.
          meaning: In half an hour.
        - target: Už se nastupuje.
          meaning: It’s boarding now.
    flight-time:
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
  Arriving:
    which-belt-cases:
      target: Na kterém pásu budou kufry?
      english: Which belt will the cases be on?
      responses:
        - target: Na trojce.
          meaning: On number three.
        - target: Sledujte obrazovku.
          meaning: Watch the screen.
    suitcase-hasn-arrived:
      target: Nepřiletěl mi kufr.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Máte zavazadlový lístek?
          meaning: Do you have the baggage tag?
        - target: Jak vypadá?
          meaning: What does it look like?
    luggage-damaged:
      target: Mám poškozené zavazadlo.
      english: My luggage is damaged.
      responses:
        - target: Sepíšeme protokol.
          meaning: We’ll write a report.
        - target: Ukažte mi kde.
          meaning: Show me where.
    deliver-hotel:
      target: Doručíte mi ho do hotelu?
      english: Will you deliver it to my hotel?
      responses:
        - target: Ano, napište adresu.
          meaning: Yes, write down the address.
        - target: Nejdřív zítra večer.
          meaning: Tomorrow evening at the earliest.
    nothing-declare:
      target: Nemám nic k proclení.
      english: I have nothing to declare.
      responses:
        - target: Můžete jít.
          meaning: You may go.
        - target: I tak prosím otevřete kufr.
          meaning: Please open your case anyway.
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
        - target: Zkuste trafiku.
          meaning: Try the newsagent.
    how-get-into-town:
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
        - target: Zavolám posádce.
          meaning: I’ll call the crew.
