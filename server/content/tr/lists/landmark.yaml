label: Near
picker: choice
default: railway_station
typed:
  target: '{text}'
  english: '{text}'
items:
  railway_station:
    label: Railway station
    target: tren istasyonu
    english: the railway station
  coach_station:
    label: Coach station
    target: otogar
    english: the coach station
  metro_station:
    label: Metro station
    target: metro istasyonu
    english: the metro station
  bus_stop:
    label: Bus stop
    target: otobüs durağı
    english: the bus stop
  ferry_pier:
    label: Ferry pier
    target: iskele
    english: the ferry pier
  bazaar:
    label: Bazaar
    target: çarşı
    english: the bazaar
  market:
    label: Market
    target: pazar yeri
    english: the market
  square:
    label: Square
    target: meydan
    english: the square
  museum:
    label: Museum
    target: müze
    english: the museum
  mosque:
    label: Mosque
    target: cami
    english: the mosque
  hotel:
    label: Hotel
    target: otel
    english: the hotel
  beach:
    label: Beach
    target: plaj
    english: the beach
  park:
    label: Park
    target: park
    english: the park
  cash_machine:
    label: Cash machine
    target: bankamatik
    english: the cash machine
