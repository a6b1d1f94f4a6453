label: Where
picker: choice
default: station
typed:
  target: in der Nähe von {text}
  english: near {text}
items:
  station:
    label: Station
    target: in der Nähe des Bahnhofs
    english: near the station
  hotel:
    label: Hotel
    target: in der Nähe des Hotels
    english: near the hotel
  on_the_train:
    label: Train
    target: im Zug
    english: on the train
  on_the_bus:
    label: Bus
    target: im Bus
    english: on the bus
  on_the_underground:
    label: Underground
    target: in der U-Bahn
    english: on the underground
  on_the_tram:
    label: Tram
    target: in der Straßenbahn
    english: on the tram
  airport:
    label: Airport
    target: am Flughafen
    english: at the airport
  market:
    label: Market
    target: auf dem Markt
    english: at the market
  in_the_park:
    label: Park
    target: im Park
    english: in the park
  in_a_bar_or_restaurant:
    label: Bar or restaurant
    target: in einem Lokal
    english: in a bar or restaurant
  in_the_street:
    label: Street
    target: auf der Straße
    english: in the street
  in_the_car_park:
    label: Car park
    target: auf dem Parkplatz
    english: in the car park
