label: Where
picker: choice
default: station
typed:
  target: 'vicino a questo posto: {text}'
  english: 'near this place: {text}'
items:
  station:
    label: Station
    target: vicino alla stazione
    english: near the station
  train:
    label: Train
    target: sul treno
    english: on the train
  bus:
    label: Bus
    target: sull’autobus
    english: on the bus
  metro:
    label: Metro
    target: in metropolitana
    english: on the metro
  street:
    label: Street
    target: per strada
    english: in the street
  market:
    label: Market
    target: al mercato
    english: at the market
  beach:
    label: Beach
    target: in spiaggia
    english: on the beach
  hotel:
    label: Hotel
    target: in albergo
    english: at the hotel
  restaurant:
    label: Restaurant
    target: al ristorante
    english: at the restaurant
  bar:
    label: Bar
    target: in un bar
    english: in a bar
  shop:
    label: Shop
    target: in un negozio
    english: in a shop
  car_park:
    label: Car park
    target: al parcheggio
    english: in the car park
  park:
    label: Park
    target: al parco
    english: in the park
  cathedral:
    label: Cathedral
    target: vicino al duomo
    english: near the cathedral
  airport:
    label: Airport
    target: in aeroporto
    english: at the airport
  here:
    label: Here
    target: qui vicino
    english: near here
