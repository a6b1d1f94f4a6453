label: Near
picker: choice
default: railway_station
typed:
  target: '{text}'
  english: '{text}'
items:
  railway_station:
    label: Railway station
    target: tren istasyonunun
    english: the railway station
  coach_station:
    label: Coach station
    target: otogarın
    english: the coach station
  metro_station:
    label: Metro station
    target: metro istasyonunun
    english: the metro station
  bus_stop:
    label: Bus stop
    target: otobüs durağının
    english: the bus stop
  ferry_pier:
    label: Ferry pier
    target: iskelenin
    english: the ferry pier
  bazaar:
    label: Bazaar
    target: çarşının
    english: the bazaar
  market:
    label: Market
    target: pazar yerinin
    english: the market
  square:
    label: Square
    target: meydanın
    english: the square
  museum:
    label: Museum
    target: müzenin
    english: the museum
  mosque:
    label: Mosque
    target: caminin
    english: the mosque
  hotel:
    label: Hotel
    target: otelin
    english: the hotel
  beach:
    label: Beach
    target: plajın
    english: the beach
  park:
    label: Park
    target: parkın
    english: the park
  cash_machine:
    label: Cash machine
    target: bankamatiğin
    english: the cash machine
