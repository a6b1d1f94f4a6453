label: To
picker: choice
default: railway_station
wordCategories: [place]
typed:
  target: na místo s názvem {text}
  english: to {text}
items:
  railway_station:
    label: Railway station
    target: na nádraží
    english: to the railway station
  main_station:
    label: Main station
    target: na hlavní nádraží
    english: to the main station
  bus_station:
    label: Bus station
    target: na autobusové nádraží
    english: to the bus station
  airport:
    label: Airport
    target: na letiště
    english: to the airport
  town_centre:
    label: Town centre
    target: do centra
    english: to the town centre
  old_town:
    label: Old town
    target: do starého města
    english: to the old town
  main_square:
    label: Main square
    target: na hlavní náměstí
    english: to the main square
  castle:
    label: Castle
    target: na hrad
    english: to the castle
  chateau:
    label: Chateau
    target: na zámek
    english: to the chateau
  cathedral:
    label: Cathedral
    target: ke katedrále
    english: to the cathedral
  museum:
    label: Museum
    target: k muzeu
    english: to the museum
  theatre:
    label: Theatre
    target: k divadlu
    english: to the theatre
  zoo:
    label: Zoo
    target: do zoo
    english: to the zoo
  stadium:
    label: Stadium
    target: ke stadionu
    english: to the stadium
  river:
    label: River
    target: k řece
    english: to the river
  market:
    label: Market
    target: na trh
    english: to the market
  hospital:
    label: Hospital
    target: do nemocnice
    english: to the hospital
  police_station:
    label: Police station
    target: na policii
    english: to the police station
  post_office:
    label: Post office
    target: na poštu
    english: to the post office
  metro_station:
    label: Metro
    target: k metru
    english: to the metro
  tourist_office:
    label: Tourist office
    target: do informačního centra
    english: to the tourist office
  campsite:
    label: Campsite
    target: do kempu
    english: to the campsite
