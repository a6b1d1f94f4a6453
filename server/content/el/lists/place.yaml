label: Place
picker: choice
default: town_centre
wordCategories: [place]
typed:
  target: 'σε αυτό το μέρος: {text}'
  english: 'this place: {text}'
items:
  town_centre:
    label: Town centre
    target: στο κέντρο
    english: the town centre
  airport:
    label: Airport
    target: στο αεροδρόμιο
    english: the airport
  port:
    label: Port
    target: στο λιμάνι
    english: the port
  railway_station:
    label: Railway station
    target: στον σταθμό του τρένου
    english: the railway station
  coach_station:
    label: Coach station
    target: στον σταθμό των ΚΤΕΛ
    english: the coach station
  metro_station:
    label: Metro station
    target: στον σταθμό του μετρό
    english: the metro station
  bus_stop:
    label: Bus stop
    target: στη στάση του λεωφορείου
    english: the bus stop
  beach:
    label: Beach
    target: στην παραλία
    english: the beach
  main_square:
    label: Main square
    target: στην κεντρική πλατεία
    english: the main square
  old_town:
    label: Old town
    target: στην παλιά πόλη
    english: the old town
  museum:
    label: Museum
    target: στο μουσείο
    english: the museum
  archaeological_site:
    label: Archaeological site
    target: στον αρχαιολογικό χώρο
    english: the archaeological site
  acropolis:
    label: Acropolis
    target: στην Ακρόπολη
    english: the Acropolis
  castle:
    label: Castle
    target: στο κάστρο
    english: the castle
  cathedral:
    label: Cathedral
    target: στη μητρόπολη
    english: the cathedral
  market:
    label: Market
    target: στην αγορά
    english: the market
  hospital:
    label: Hospital
    target: στο νοσοκομείο
    english: the hospital
  health_centre:
    label: Health centre
    target: στο κέντρο υγείας
    english: the health centre
  police_station:
    label: Police station
    target: στο αστυνομικό τμήμα
    english: the police station
  post_office:
    label: Post office
    target: στο ταχυδρομείο
    english: the post office
  supermarket:
    label: Supermarket
    target: στο σούπερ μάρκετ
    english: the supermarket
  car_park:
    label: Car park
    target: στο πάρκινγκ
    english: the car park
  my_hotel:
    label: My hotel
    target: στο ξενοδοχείο μου
    english: my hotel
