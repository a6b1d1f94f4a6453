note: >-
  “Bergfahrt” is the ride up and “Talfahrt” the ride down. Check the time of the last one, and look at the webcam before paying, as wind and
  cloud change plans. Many cable cars close for maintenance in spring and autumn, and many boats run only in the warmer months.
countryNotes:
  - countryCodes: [CH]
    text: >-
      The Swiss Travel Pass covers most scheduled lake boats and gives a discount on many mountain railways. Boats often have first and
      second class.
sections:
  Boats:
    mind-the-gangway:
      speakerRole: staff
      target: Vorsicht auf dem Steg, es ist rutschig.
      english: Careful on the gangway; it’s slippery.
      responses:
        - target: Danke.
          meaning: Thank you.
        - target: Können Sie mir die Hand reichen?
          meaning: Can you give me your hand?
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} für das nächste Schiff, bitte.'
      english: '{tickets} for the next boat, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Einfach oder hin und zurück?
          meaning: Single or return?
          answers:
            - target: Nur einfach.
              english: Just one way.
            - target: Hin und zurück.
              english: Return.
        - target: Sie zahlen an Bord.
          meaning: You pay on board.
    ask-next-boat:
      intent: ask_next_boat
      target: Wann fährt das nächste Schiff?
      english: When’s the next boat?
      responses:
        - target: Um Viertel nach zwei.
          meaning: At a quarter past two.
        - target: Heute fährt keins mehr.
          meaning: There are no more today.
    ask-boat-pier:
      intent: ask_boat_pier
      target: Wo legt das Schiff ab?
      english: Where does the boat leave from?
      responses:
        - target: An Steg drei.
          meaning: From pier three.
        - target: Gleich hier vorne.
          meaning: Just here.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Fährt dieses Schiff {destination}?
      english: Does this boat go {destination}?
      slots: {destination: boat_destination}
      responses:
        - target: Ja, kommen Sie an Bord.
          meaning: Yes, come aboard.
        - target: Nein, erst das nächste.
          meaning: No, the next one does.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Wie lange dauert die Überfahrt?
      english: How long is the crossing?
      responses:
        - target: Zwanzig Minuten.
          meaning: Twenty minutes.
        - target: Eine knappe Stunde.
          meaning: Just under an hour.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Kann ich das Auto mit auf die Fähre nehmen?
      english: Can I take a car on the ferry?
      responses:
        - target: Ja, stellen Sie sich dort an.
          meaning: Yes, queue over there.
        - target: Nein, nur Fahrräder.
          meaning: No, only bicycles.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Gibt es heute eine Rundfahrt?
      english: Is there a boat trip today?
      responses:
        - target: Ja, zu jeder vollen Stunde.
          meaning: Yes, every hour on the hour.
        - target: Nein, wegen des Wasserstands nicht.
          meaning: No, because of the water level.
    ask-last-boat:
      intent: ask_last_boat
      target: Wann fährt das letzte Schiff zurück?
      english: When’s the last boat back?
      responses:
        - target: Um achtzehn Uhr zehn.
          meaning: At ten past six.
        - target: Das hier ist das letzte.
          meaning: This is the last one.
  On board:
    ask-sea-rough:
      intent: ask_sea_rough
      target: Gibt es heute starken Wellengang?
      english: Is the water rough today?
      responses:
        - target: Nein, es ist ganz ruhig.
          meaning: No, it’s quite calm.
        - target: Es schaukelt ziemlich.
          meaning: It’s fairly choppy.
    report-seasick:
      intent: report_seasick
      target: Ich bin seekrank.
      english: I feel seasick.
      responses:
        - target: Gehen Sie an die frische Luft.
          meaning: Get some fresh air.
        - target: Hier ist eine Tüte.
          meaning: Here’s a bag.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Wo sind die Rettungswesten?
      english: Where are the life jackets?
      responses:
        - target: Unter den Sitzen.
          meaning: Under the seats.
        - target: In den Kisten an Deck.
          meaning: In the boxes on deck.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Können wir draußen an Deck sitzen?
      english: Can we sit out on deck?
      responses:
        - target: Ja, wo Sie möchten.
          meaning: Yes, wherever you like.
        - countryCodes: [CH]
          target: Oben ist nur erste Klasse.
          meaning: The upper deck is first class only.
        - target: Bei diesem Wind nicht.
          meaning: Not in this wind.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Kann ich mit dem Rollstuhl einsteigen?
      english: Can I get on with a wheelchair?
      responses:
        - target: Ja, wir legen eine Rampe an.
          meaning: Yes, we’ll put a ramp down.
        - target: Nur mit einem faltbaren.
          meaning: Only with a folding one.
  Cable cars:
    up-and-down:
      speakerRole: staff
      target: Nur hinauf oder auch wieder herunter?
      english: Just up, or back down too?
      responses:
        - target: Hinauf und herunter, bitte.
          meaning: Up and down, please.
        - target: Nur hinauf, wir gehen zu Fuß zurück.
          meaning: Just up; we’re walking back.
    discount-card:
      speakerRole: staff
      target: Haben Sie eine Gästekarte oder eine Ermäßigung?
      english: Do you have a guest card or a discount?
      responses:
        - target: Ja, hier bitte.
          meaning: Yes, here you are.
        - target: Nein, leider nicht.
          meaning: No, I’m afraid not.
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{tickets} für die Berg- und Talfahrt, bitte.'
      english: '{tickets} to the top and back, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Bitte für die Talfahrt aufbewahren.
          meaning: Please keep hold of that for the ride down.
        - target: Oben ist heute Nebel. Möchten Sie trotzdem hinauf?
          meaning: It’s foggy at the top today. Do you still want to go up?
          answers:
            - target: Ja, trotzdem.
              english: Yes, all the same.
            - target: Dann lieber ein anderes Mal.
              english: Another time, then.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Nur eine Bergfahrt, bitte.
      english: One way up, please.
      responses:
        - target: Gern, der Abstieg ist ausgeschildert.
          meaning: Certainly; the way down is signposted.
        - target: Der Weg ins Tal ist leider gesperrt.
          meaning: The path down is closed, I’m afraid.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: Fährt die Seilbahn?
      english: Is the cable car running?
      responses:
        - target: Ja, alle fünfzehn Minuten.
          meaning: Yes, every fifteen minutes.
        - target: Nein, der Wind ist zu stark.
          meaning: No, the wind is too strong.
    ask-view-at-top:
      intent: ask_view_at_top
      target: Hat man oben klare Sicht?
      english: Is it clear at the top?
      responses:
        - target: Ja, oben scheint die Sonne.
          meaning: Yes, it’s sunny at the top.
        - target: Nein, oben hängt alles in den Wolken.
          meaning: No, it’s all in cloud up there.
    temperature-at-top:
      answerInput: number
      target: Wie kalt ist es oben?
      english: How cold is it at the top?
      responses:
        - target: Etwa fünf Grad.
          meaning: About five degrees.
        - target: Nehmen Sie auf jeden Fall eine Jacke mit.
          meaning: Be sure to take a jacket.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: Wann ist die letzte Talfahrt?
      english: When’s the last ride down?
      responses:
        - target: Um siebzehn Uhr, seien Sie pünktlich.
          meaning: At five; be on time.
        - target: Heute wegen des Wetters früher.
          meaning: Earlier today, because of the weather.
