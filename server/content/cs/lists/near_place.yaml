label: Near
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: poblíž místa s názvem {text}
  english: near {text}
items:
  railway_station:
    label: Station
    target: u nádraží
    english: near the station
  metro_station:
    label: Metro station
    target: u stanice metra
    english: near the metro station
  bus_stop:
    label: Bus stop
    target: u autobusové zastávky
    english: near the bus stop
  tram_stop:
    label: Tram stop
    target: u tramvajové zastávky
    english: near the tram stop
  hotel:
    label: Hotel
    target: u hotelu
    english: near the hotel
  square:
    label: Square
    target: na náměstí
    english: on the square
  bridge:
    label: Bridge
    target: u mostu
    english: near the bridge
  castle:
    label: Castle
    target: u hradu
    english: near the castle
  cash_machine:
    label: Cash machine
    target: u bankomatu
    english: near the cash machine
  market:
    label: Market
    target: u tržiště
    english: near the market
  car_park:
    label: Car park
    target: na parkovišti
    english: in the car park
  park:
    label: Park
    target: u parku
    english: near the park
