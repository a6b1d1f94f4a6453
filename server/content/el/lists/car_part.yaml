label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  engine:
    label: Engine
    target: τον κινητήρα
    english: the engine
  engine_oil:
    label: Engine oil
    target: το λάδι του κινητήρα
    english: the engine oil
  coolant:
    label: Coolant
    target: το ψυκτικό υγρό
    english: the coolant
  car_battery:
    label: Car battery
    target: την μπαταρία
    english: the car battery
  tyre:
    label: Tyre
    target: το λάστιχο
    english: the tyre
  spare_wheel:
    label: Spare wheel
    target: τη ρεζέρβα
    english: the spare wheel
  brakes:
    label: Brakes
    target: τα φρένα
    english: the brakes
  clutch:
    label: Clutch
    target: τον συμπλέκτη
    english: the clutch
  gearbox:
    label: Gearbox
    target: το κιβώτιο ταχυτήτων
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: το τιμόνι
    english: the steering wheel
  headlight:
    label: Headlight
    target: τον προβολέα
    english: the headlight
  indicator:
    label: Indicator
    target: το φλας
    english: the indicator
  windscreen:
    label: Windscreen
    target: το παρμπρίζ
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: τους υαλοκαθαριστήρες
    english: the windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: τον πλαϊνό καθρέφτη
    english: the wing mirror
  bumper:
    label: Bumper
    target: τον προφυλακτήρα
    english: the bumper
  bonnet:
    label: Bonnet
    target: το καπό
    english: the bonnet
  car_boot:
    label: Car boot
    target: το πορτμπαγκάζ
    english: the car boot
  seat_belt:
    label: Seat belt
    target: τη ζώνη ασφαλείας
    english: the seat belt
  number_plate:
    label: Number plate
    target: την πινακίδα κυκλοφορίας
    english: the number plate
  snow_chains:
    label: Snow chains
    target: τις αλυσίδες χιονιού
    english: the snow chains
  warning_light:
    label: Warning light
    target: την προειδοποιητική λυχνία
    english: the warning light
