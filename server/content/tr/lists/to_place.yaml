label: To
picker: choice
default: town_centre
typed:
  target: '{text} adlı yere'
  english: to {text}
items:
  town_centre:
    label: Town centre
    target: şehir merkezine
    english: to the town centre
  airport:
    label: Airport
    target: havalimanına
    english: to the airport
  railway_station:
    label: Railway station
    target: tren istasyonuna
    english: to the railway station
  coach_station:
    label: Coach station
    target: otogara
    english: to the coach station
  metro_station:
    label: Metro station
    target: metro istasyonuna
    english: to the metro station
  tram_stop:
    label: Tram stop
    target: tramvay durağına
    english: to the tram stop
  ferry_pier:
    label: Ferry pier
    target: iskeleye
    english: to the ferry pier
  harbour:
    label: Harbour
    target: limana
    english: to the harbour
  old_town:
    label: Old town
    target: eski şehre
    english: to the old town
  bazaar:
    label: Bazaar
    target: çarşıya
    english: to the bazaar
  market:
    label: Market
    target: pazara
    english: to the market
  museum:
    label: Museum
    target: müzeye
    english: to the museum
  castle:
    label: Castle
    target: kaleye
    english: to the castle
  mosque:
    label: Mosque
    target: camiye
    english: to the mosque
  ancient_city:
    label: Ancient city
    target: antik kente
    english: to the ancient city
  beach:
    label: Beach
    target: plaja
    english: to the beach
  hospital:
    label: Hospital
    target: hastaneye
    english: to the hospital
  police_station:
    label: Police station
    target: karakola
    english: to the police station
  shopping_centre:
    label: Shopping centre
    target: alışveriş merkezine
    english: to the shopping centre
  stadium:
    label: Stadium
    target: stadyuma
    english: to the stadium
  university:
    label: University
    target: üniversiteye
    english: to the university
  this_hotel:
    label: This hotel
    target: bu otele
    english: to this hotel
  swimming_pool:
    label: Swimming pool
    target: yüzme havuzuna
    english: to the swimming pool
