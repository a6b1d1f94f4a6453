note: >-
  City tickets are usually valid for a set time, and paper ones must be stamped once, at the start of the first ride. Inspectors show a
  badge and fine on the spot. Give up your seat to older passengers, and remember that trams have priority even at most pedestrian
  crossings.
sections:
  Tickets:
    where-buy-tram-ticket:
      intent: ask_where_buy_ticket
      target: Kde si koupím lístek na tramvaj?
      english: Where can I buy a tram ticket?
      responses:
        - target: V automatu nebo v trafice.
          meaning: From the machine or a newsagent.
        - target: Přímo ve voze, kartou.
          meaning: On board, by card.
    one-thirty-minute-ticket:
      answerInput: price
      target: Jeden lístek na třicet minut.
      english: One thirty-minute ticket.
      responses:
        - target: Za plnou cenu?
          meaning: Full fare?
          answers:
            - target: Ano, za plnou.
              english: Yes, full fare.
            - target: Ne, zlevněný.
              english: No, reduced.
        - target: Mám jen ty delší.
          meaning: I only have the longer ones.
    day-ticket:
      intent: buy_day_pass
      target: Máte celodenní jízdenku?
      english: Do you have a day ticket?
      responses:
        - target: Ano, platí dvacet čtyři hodin.
          meaning: Yes, it’s valid for twenty-four hours.
        - target: Jen v automatu.
          meaning: Only from the machine.
    where-stamp-ticket:
      target: Kde se označuje jízdenka?
      english: Where do I stamp the ticket?
      responses:
        - target: V tom žlutém strojku.
          meaning: In that yellow machine.
        - target: Tuhle označit nemusíte.
          meaning: You needn’t stamp this one.
    pay-driver:
      target: Dá se platit u řidiče?
      english: Can I pay the driver?
      responses:
        - target: Ano, připravte si drobné.
          meaning: Yes, have change ready.
        - target: Ne, přiložte kartu u dveří.
          meaning: No, tap your card by the door.
    where-going:
      speakerRole: staff
      target: Kam jedete?
      english: Where are you going?
      responses:
        - target: Na náměstí.
          meaning: To the square.
        - target: Až na konečnou.
          meaning: All the way to the terminus.
        - target: '{place}.'
          meaning: '{place}.'
          slots: {place: to_place}
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{tickets}, prosím.'
      english: '{tickets}, please.'
      slots: {tickets: travel_tickets=2}
      responses:
        - target: Na jak dlouho?
          meaning: For how long?
          answers:
            - target: Na nejkratší dobu.
              english: For the shortest time.
            - target: Na celý den.
              english: For the whole day.
        - target: Jízdenky mi došly, zkuste automat.
          meaning: I’ve run out of tickets. Try the machine.
    ask-contactless-fare:
      intent: ask_contactless_fare
      target: Můžu jízdné zaplatit přiložením platební karty?
      english: Can I tap my bank card to travel?
      responses:
        - target: Ano, u terminálu ve voze.
          meaning: Yes, at the reader on board.
        - target: Ne, jízdenku si kupte předem.
          meaning: No, buy your ticket beforehand.
    top-up-travel-card:
      intent: top_up_travel_card
      target: Potřebuji dobít tuhle kartu.
      english: I’d like to top up this card.
      responses:
        - target: Za kolik?
          meaning: How much?
          answers:
            - target: Dobijte mi {sum}.
              english: Put {sum} on it.
              slots: {sum: small_sum}
            - target: Chci měsíční kupon.
              english: I want a monthly pass.
        - target: To jde jen v automatu nebo v aplikaci.
          meaning: That can only be done at the machine or in the app.
  Fares:
    change-ticket:
      target: Můžu s tím lístkem přestupovat?
      english: Can I change with this ticket?
      responses:
        - target: Ano, dokud platí.
          meaning: Yes, as long as it’s valid.
        - target: Ne, je na jednu jízdu.
          meaning: No, it’s for one ride.
    charge-suitcase:
      target: Platí se za kufr?
      english: Is there a charge for a suitcase?
      responses:
        - target: Za velký ano.
          meaning: For a big one, yes.
        - target: S celodenní jízdenkou ne.
          meaning: Not with a day ticket.
    children-travel-free:
      target: Jezdí děti zdarma?
      english: Do children travel free?
      responses:
        - target: Ty malé ano.
          meaning: Small ones do.
        - target: Starší mají poloviční.
          meaning: Older ones pay half.
    how-many-zones-need:
      answerInput: number
      target: Kolik pásem potřebuji?
      english: How many zones do I need?
      responses:
        - target: Stačí městské.
          meaning: The city zone is enough.
        - target: Ještě dvě navíc.
          meaning: Two extra ones.
    senior-citizens-pay-fare:
      target: Platí senioři jízdné?
      english: Do senior citizens pay a fare?
      responses:
        - target: Záleží na věku.
          meaning: It depends on your age.
        - target: Od sedmdesáti ne, stačí pas.
          meaning: Not from seventy. A passport is enough.
  Finding your way:
    where-nearest-stop:
      target: Kde je nejbližší zastávka?
      english: Where’s the nearest stop?
      responses:
        - target: Rovně a pak doleva.
          meaning: Straight on, then left.
        - target: Hned přes ulici.
          meaning: Just across the street.
    what-take-centre:
      answerInput: number
      target: Čím se dostanu {place}?
      english: What do I take {place}?
      slots: {place: to_place=town_centre}
      responses:
        - target: Tramvají číslo devět.
          meaning: Tram number nine.
        - target: Pěšky je to rychlejší.
          meaning: It’s quicker on foot.
    go-station:
      intent: confirm_bus
      target: Jedete {place}?
      english: Do you go {place}?
      slots: {place: to_place}
      responses:
        - target: Ano, pojďte.
          meaning: Yes, hop on.
        - target: Musíte na druhou stranu.
          meaning: You need the other side.
    where-should-change:
      intent: ask_where_change
      target: Kde mám přestoupit?
      english: Where should I change?
      responses:
        - target: Na příští, na metro.
          meaning: At the next stop, to the metro.
        - target: Nikde, jede to přímo.
          meaning: Nowhere, it goes direct.
    how-many-stops:
      answerInput: number
      target: Kolik je to zastávek?
      english: How many stops is it?
      responses:
        - target: Čtyři.
          meaning: Four.
        - target: Jen jedna, to dojdete.
          meaning: Only one. You could walk.
    which-stand-bus-leave:
      answerInput: number
      target: Ze kterého stanoviště jede autobus?
      english: Which stand does the bus leave from?
      responses:
        - target: Z pětky.
          meaning: From number five.
        - target: Podívejte se na tabuli.
          meaning: Have a look at the board.
    which-exit-leads-museum:
      target: Který východ vede k muzeu?
      english: Which exit leads to the museum?
      responses:
        - target: Ten vlevo.
          meaning: The one on the left.
        - target: Na druhém konci nástupiště.
          meaning: At the other end of the platform.
    station-lift:
      target: Má ta stanice výtah?
      english: Does that station have a lift?
      responses:
        - target: Má, až na ulici.
          meaning: It does, right up to the street.
        - target: Jen eskalátor.
          meaning: Only an escalator.
    low-floor-tram-coming:
      target: Přijede nízkopodlažní tramvaj?
      english: Will a low-floor tram be coming?
      responses:
        - target: Hned ta další.
          meaning: The very next one.
        - target: Až za čtvrt hodiny.
          meaning: Not for a quarter of an hour.
    ask-nearest-metro:
      intent: ask_nearest_metro
      target: Kde je nejbližší stanice metra?
      english: Where’s the nearest metro station?
      responses:
        - target: Na náměstí, asi pět minut odsud.
          meaning: On the square, about five minutes from here.
        - target: Metro je jen v Praze, jeďte tramvají.
          meaning: Only Prague has a metro. Take the tram.
    ask-which-bus:
      intent: ask_which_bus
      target: Který autobus jede {place}?
      english: Which bus goes {place}?
      slots: {place: to_place=town_centre}
      responses:
        - target: Číslo dvanáct.
          meaning: Number twelve.
        - target: Odsud žádný, musíte přestoupit.
          meaning: None from here. You have to change.
    report-missed-stop:
      intent: report_missed_stop
      target: Přejel jsem zastávku. Jak se dostanu zpátky?
      feminineForm: Přejela jsem zastávku. Jak se dostanu zpátky?
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: Na příští vystupte a jeďte opačným směrem.
          meaning: Get off at the next stop and go the other way.
        - target: Z příští zastávky je to kousek pěšky.
          meaning: It’s a short walk from the next stop.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: Kdy jede další autobus?
      english: When’s the next bus?
      responses:
        - target: Za sedm minut.
          meaning: In seven minutes.
        - target: Dnes už nic nejede.
          meaning: There’s nothing more today.
    ask-last-service:
      intent: ask_last_service
      target: Kdy jede poslední spoj?
      english: When does the last one leave?
      responses:
        - target: Ve čtvrt na dvanáct.
          meaning: At quarter past eleven.
        - target: Už jel.
          meaning: It’s already gone.
    how-often-run:
      answerInput: number
      target: Jak často to jezdí?
      english: How often does it run?
      responses:
        - target: Každých deset minut.
          meaning: Every ten minutes.
        - target: O víkendu jednou za hodinu.
          meaning: Once an hour at weekends.
    when-last-metro:
      answerInput: time
      target: Kdy jede poslední metro?
      english: When is the last metro?
      responses:
        - target: Kolem půlnoci.
          meaning: Around midnight.
        - target: Už jelo, musíte tramvají.
          meaning: It’s gone. You’ll need a tram.
    night-service-from-here:
      target: Jezdí odsud noční linka?
      english: Is there a night service from here?
      responses:
        - target: Ano, každou půlhodinu.
          meaning: Yes, every half hour.
        - target: Ne, až z náměstí.
          meaning: No, only from the square.
  On board:
    board-by-front-door:
      speakerRole: staff
      target: Nastupujte předními dveřmi.
      english: Board by the front door.
      responses:
        - target: Dobře, promiňte.
          meaning: All right, sorry.
        - target: I s kočárkem?
          meaning: Even with a pushchair?
    tell-where-get-off:
      intent: ask_tell_stop
      target: Řeknete mi, kde mám vystoupit?
      english: Will you tell me where to get off?
      responses:
        - target: Ano, dám vám vědět.
          meaning: Yes, I’ll let you know.
        - target: Já vystupuju dřív.
          meaning: I’m getting off earlier.
    sit-down:
      target: Chcete si sednout?
      english: Would you like to sit down?
      responses:
        - target: Děkuji, to je od vás hezké.
          meaning: Thank you, that’s kind.
        - target: Ne, už budu vystupovat.
          meaning: No, I’m about to get off.
    excuse-getting-off:
      intent: announce_getting_off
      target: S dovolením, vystupuji.
      english: Excuse me, I’m getting off.
      responses:
        - target: Já taky.
          meaning: Me too.
        - target: Pardon, pustím vás.
          meaning: Sorry, I’ll let you through.
    flag-bus-down:
      target: Musím na autobus mávnout?
      english: Do I have to flag the bus down?
      responses:
        - target: Stačí stát na zastávce.
          meaning: Just stand at the stop.
        - target: Radši ano.
          meaning: Best to.
    help-pushchair:
      target: Pomůžete mi s kočárkem?
      english: Could you help me with the pushchair?
      responses:
        - target: Jistě, vezmu ho vepředu.
          meaning: Certainly, I’ll take the front.
        - target: Počkejte, až zastavíme.
          meaning: Wait until we’ve stopped.
    dog-need-muzzle:
      target: Musí mít pes náhubek?
      english: Does the dog need a muzzle?
      responses:
        - target: Ano, a vodítko.
          meaning: Yes, and a lead.
        - target: V tašce ne.
          meaning: Not in a carrier.
    open-luggage-hold:
      target: Otevřete mi prosím zavazadlový prostor?
      english: Could you open the luggage hold, please?
      responses:
        - target: Ano, kde vystupujete?
          meaning: Yes, where are you getting off?
          answers:
            - target: Na konečné.
              english: At the terminus.
            - target: Jedu {destination}.
              english: I’m going {destination}.
              slots: {destination: to_city=cesky_krumlov}
        - target: Tu tašku si vezměte dovnitř.
          meaning: Take that bag inside with you.
    terminus-get-off:
      speakerRole: staff
      target: Konečná, prosím vystupte.
      english: Terminus, please get off.
      responses:
        - target: Odkud to jede zpátky?
          meaning: Where does it go back from?
        - target: Kde to jsme?
          meaning: Where are we?
    ask-bus-ramp:
      intent: ask_bus_ramp
      target: Vyklopíte mi prosím plošinu?
      english: Could you put the ramp out, please?
      responses:
        - target: Jistě, u druhých dveří.
          meaning: Certainly, at the second door.
        - target: Tenhle vůz plošinu nemá.
          meaning: This vehicle has no ramp.
    ask-pushchair-on-bus:
      intent: ask_pushchair_on_bus
      target: Můžu nastoupit s kočárkem?
      english: Can I get on with a pushchair?
      responses:
        - target: Ano, prostředními dveřmi.
          meaning: Yes, by the middle door.
        - target: Už se nevejde, počkejte na další.
          meaning: There’s no room left. Wait for the next one.
    ask-priority-seat:
      intent: ask_priority_seat
      target: Pustíte mě prosím sednout? Špatně se mi stojí.
      english: May I sit down, please? I find it hard to stand.
      responses:
        - target: Samozřejmě, posaďte se.
          meaning: Of course, have a seat.
        - target: Já taky nemůžu stát, promiňte.
          meaning: I can’t stand either, sorry.
  Inspections and problems:
    ticket-inspection:
      speakerRole: staff
      target: Kontrola jízdenek.
      english: Ticket inspection.
      responses:
        - target: Prosím, tady.
          meaning: Here you are.
        - target: Moment, mám ji v aplikaci.
          meaning: One moment, it’s in the app.
    ticket-hasn-been-stamped:
      speakerRole: staff
      target: Tahle jízdenka není označená.
      english: This ticket hasn’t been stamped.
      responses:
        - target: Omlouvám se, jedu tu poprvé.
          meaning: I’m sorry, it’s my first ride here.
        - target: Strojek nefungoval.
          meaning: The machine wasn’t working.
    show-id:
      target: Ukážete mi prosím svůj průkaz?
      english: Could you show me your ID, please?
      responses:
        - target: Tady je odznak a průkaz.
          meaning: Here are my badge and ID.
        - target: Jistě, podívejte se.
          meaning: Certainly, have a look.
    how-much-fine:
      answerInput: price
      target: Kolik je pokuta?
      english: How much is the fine?
      responses:
        - target: Na místě je nižší.
          meaning: It’s lower if paid on the spot.
        - target: Částka je tady na papíře.
          meaning: The amount is here on the form.
    proof-payment:
      target: Prosím potvrzení o zaplacení.
      english: Proof of payment, please.
      responses:
        - target: Hned ho vytisknu.
          meaning: I’ll print it now.
        - target: Tady, schovejte si ho.
          meaning: Here. Keep it safe.
    why-aren-trams-running:
      target: Proč tudy tramvaje nejezdí?
      english: Why aren’t trams running this way?
      responses:
        - target: Opravují koleje.
          meaning: They’re repairing the tracks.
        - target: Je tam nehoda.
          meaning: There’s been an accident.
    where-replacement-bus-stop:
      target: Kde staví náhradní autobus?
      english: Where does the replacement bus stop?
      responses:
        - target: Za křižovatkou.
          meaning: Beyond the crossroads.
        - target: Jděte podle šipek.
          meaning: Follow the arrows.
    where-lost-property-office:
      intent: ask_lost_property
      target: Kde jsou ztráty a nálezy?
      english: Where is the lost property office?
      responses:
        - target: Zeptejte se na informacích.
          meaning: Ask at the information desk.
        - target: Co se vám ztratilo?
          meaning: What have you lost?
          answers:
            - target: Nemůžu najít {item}.
              english: I can’t find {item}.
              slots: {item: belonging=phone}
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
    machine-won-take-card:
      target: Automat nebere moji kartu.
      english: The machine won’t take my card.
      responses:
        - target: Zkuste ten vedle.
          meaning: Try the one next to it.
        - target: Tenhle je jen na mince.
          meaning: This one only takes coins.
    report-ticket-machine:
      intent: report_ticket_machine
      target: Automat mi vzal peníze, ale nevydal jízdenku.
      english: The machine took my money but gave no ticket.
      responses:
        - target: Zavolejte na číslo na automatu.
          meaning: Ring the number on the machine.
        - target: Peníze vám vrátí v infocentru.
          meaning: The information centre will refund you.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Kde a jak můžu zaplatit pokutu?
      english: Where and how do I pay the fine?
      responses:
        - target: Na místě, hotově nebo kartou.
          meaning: On the spot, in cash or by card.
        - target: Na doplatkové pokladně nebo převodem.
          meaning: At the penalty fares office or by bank transfer.
    report-ticket-gate-fault:
      intent: report_ticket_gate_fault
      target: Turniket mi nebere jízdenku.
      english: My ticket won’t open the gate.
      responses:
        - target: Zkuste to ještě jednou.
          meaning: Try it again.
        - target: Pojďte tudy, pustím vás.
          meaning: Come this way, I’ll let you through.
