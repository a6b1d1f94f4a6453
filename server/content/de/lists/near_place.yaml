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
    label: On the train
    target: im Zug
    english: on the train
  on_the_bus:
    label: On the bus
    target: im Bus
    english: on the bus
  on_the_underground:
    label: On the underground
    target: in der U-Bahn
    english: on the underground
  on_the_tram:
    label: On the tram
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
    label: In the park
    target: im Park
    english: in the park
  in_a_bar_or_restaurant:
    label: In a bar or restaurant
    target: in einem Lokal
    english: in a bar or restaurant
  in_the_street:
    label: In the street
    target: auf der Straße
    english: in the street
  in_the_car_park:
    label: In the car park
    target: auf dem Parkplatz
    english: in the car park
