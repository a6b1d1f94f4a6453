note: >-
  Boats run on rivers and reservoirs, mostly from spring to autumn; a small ferry is a “přívoz” and a landing stage a “přístaviště”.
  “Lanovka” covers funiculars, cable cars and chairlifts, which stop in high wind and for maintenance in spring and autumn. Ask about the
  last departure before you set off.
sections:
  Boats:
    one-way-or-back:
      speakerRole: staff
      target: Jen tam, nebo i zpátky?
      english: One way, or back as well?
      responses:
        - target: Jen tam.
          meaning: One way.
        - target: Tam i zpátky.
          meaning: There and back.
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} na nejbližší loď, prosím.'
      english: '{tickets} for the next boat, please.'
      slots: {tickets: travel_tickets=2}
      responses:
        - target: Tady máte, už se nastupuje.
          meaning: Here you are. It’s boarding now.
        - target: Ta je plná, až na další.
          meaning: That one is full. It’ll have to be the one after.
    ask-next-boat:
      intent: ask_next_boat
      target: Kdy jede další loď?
      english: When’s the next boat?
      responses:
        - target: Ve dvě hodiny.
          meaning: At two o’clock.
        - target: Dnes už žádná.
          meaning: There are no more today.
    ask-boat-pier:
      intent: ask_boat_pier
      target: Odkud loď vyplouvá?
      english: Where does the boat leave from?
      responses:
        - target: Z mola číslo tři.
          meaning: From pier number three.
        - target: Z přístaviště pod mostem.
          meaning: From the landing stage below the bridge.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Jede tahle loď {destination}?
      english: Does this boat go {destination}?
      slots: {destination: to_landing}
      responses:
        - target: Ano, nastupte si.
          meaning: Yes, come aboard.
        - target: Ne, tohle je okružní plavba.
          meaning: No, this is a circular cruise.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Jak dlouho plavba trvá?
      english: How long is the crossing?
      responses:
        - target: Jen pět minut.
          meaning: Only five minutes.
        - target: Asi hodinu.
          meaning: About an hour.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Převezete i auto?
      english: Can I take a car on the ferry?
      responses:
        - target: Ano, najeďte pomalu.
          meaning: Yes, drive on slowly.
        - target: Ne, jen pěší a kola.
          meaning: No, only foot passengers and bikes.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Koná se dnes vyhlídková plavba?
      english: Is there a boat trip today?
      responses:
        - target: Ano, každou celou hodinu.
          meaning: Yes, every hour on the hour.
        - target: Ne, je vysoká voda.
          meaning: No, the water is too high.
    ask-last-boat:
      intent: ask_last_boat
      target: Kdy jede poslední loď zpátky?
      english: When’s the last boat back?
      responses:
        - target: V půl šesté.
          meaning: At half past five.
        - target: Tahle je poslední.
          meaning: This is the last.
    city-ticket-on-ferry:
      target: Platí na přívozu městská jízdenka?
      english: Is a city ticket valid on the ferry?
      responses:
        - target: Ano, stejně jako v tramvaji.
          meaning: Yes, just as on the tram.
        - target: Ne, platí se převozníkovi.
          meaning: No, you pay the ferryman.
  On board:
    stay-seated:
      speakerRole: staff
      target: Během jízdy prosím seďte.
      english: Please stay seated during the ride.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Můžu si přesednout?
          meaning: May I change seats?
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Můžeme si sednout ven na palubu?
      english: Can we sit out on deck?
      responses:
        - target: Jistě, schody jsou vzadu.
          meaning: Certainly, the stairs are at the back.
        - target: Dnes je horní paluba zavřená.
          meaning: The upper deck is closed today.
    ask-sea-rough:
      intent: ask_sea_rough
      target: Jsou dnes velké vlny?
      english: Is the water rough today?
      responses:
        - target: Ne, hladina je klidná.
          meaning: No, the water is calm.
        - target: Trochu to houpe, fouká vítr.
          meaning: It rocks a little. It’s windy.
    report-seasick:
      intent: report_seasick
      target: Je mi z toho houpání špatně.
      english: The rocking is making me seasick.
      responses:
        - target: Běžte na vzduch a dívejte se na břeh.
          meaning: Get some air and look at the shore.
        - target: Tady máte sáček.
          meaning: Here’s a bag.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Kde jsou záchranné vesty?
      english: Where are the life jackets?
      responses:
        - target: Pod sedadly.
          meaning: Under the seats.
        - target: Dětskou vám přinesu.
          meaning: I’ll bring you a child’s one.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Dá se nastoupit s invalidním vozíkem?
      english: Can I get on with a wheelchair?
      responses:
        - target: Ano, dáme vám rampu.
          meaning: Yes, we’ll put the ramp out for you.
        - target: Bohužel ne, jsou tu schody.
          meaning: I’m afraid not. There are steps.
  Cable cars:
    lower-safety-bar:
      speakerRole: staff
      target: Sklopte si zábranu a batoh si dejte na klín.
      english: Lower the safety bar and put your rucksack on your lap.
      responses:
        - target: Rozumím.
          meaning: I understand.
        - target: Můžete to prosím zpomalit?
          meaning: Could you slow it down, please?
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{tickets} na lanovku, prosím.'
      english: '{tickets} for the cable car, please.'
      slots: {tickets: return_tickets}
      responses:
        - target: Tady máte. Budete to potřebovat i cestou dolů.
          meaning: Here you are. You’ll need that on the way down too.
        - target: Prodáváme jen jednosměrné.
          meaning: We only sell singles.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Jednou jen nahoru, prosím.
      english: One way up, please.
      responses:
        - target: Sto padesát korun.
          meaning: A hundred and fifty crowns.
        - target: Kupte si lístek v automatu.
          meaning: Buy your ticket from the machine.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: Jezdí lanovka?
      english: Is the cable car running?
      responses:
        - target: Ano, každou půlhodinu.
          meaning: Yes, every half hour.
        - target: Ne, kvůli větru stojí.
          meaning: No, it has stopped because of the wind.
    ask-view-at-top:
      intent: ask_view_at_top
      target: Je nahoře dobrá viditelnost?
      english: Is it clear at the top?
      responses:
        - target: Ano, je vidět daleko.
          meaning: Yes, you can see a long way.
        - target: Ne, je tam mlha.
          meaning: No, it’s foggy up there.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: Kdy jede poslední lanovka dolů?
      english: When’s the last ride down?
      responses:
        - target: V šest.
          meaning: At six.
        - target: Ve čtyři, potom už jen pěšky.
          meaning: At four. After that you have to walk.
    buy-ski-pass:
      intent: buy_ski_pass
      target: Skipas {period}, prosím.
      english: A ski pass {period}, please.
      slots: {period: ski_pass}
      responses:
        - target: K tomu je vratná záloha na kartu.
          meaning: There’s also a refundable deposit for the card.
        - target: Dnes je areál bohužel zavřený.
          meaning: I’m afraid the ski area is closed today.
