label: What
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  lock:
    label: Lock
    target: η κλειδαριά
    english: the lock
  light:
    label: Light
    target: το φως
    english: the light
  socket:
    label: Socket
    target: η πρίζα
    english: the socket
  heating:
    label: Heating
    target: η θέρμανση
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: το κλιματιστικό
    english: the air conditioning
  fan:
    label: Fan
    target: ο ανεμιστήρας
    english: the fan
  shower:
    label: Shower
    target: το ντους
    english: the shower
  tap:
    label: Tap
    target: η βρύση
    english: the tap
  toilet:
    label: Toilet
    target: η τουαλέτα
    english: the toilet
  fridge:
    label: Fridge
    target: το ψυγείο
    english: the fridge
  cooker:
    label: Cooker
    target: η ηλεκτρική κουζίνα
    english: the cooker
  oven:
    label: Oven
    target: ο φούρνος
    english: the oven
  microwave:
    label: Microwave
    target: ο φούρνος μικροκυμάτων
    english: the microwave
  kettle:
    label: Kettle
    target: ο βραστήρας
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: το πλυντήριο πιάτων
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: το πλυντήριο ρούχων
    english: the washing machine
  iron:
    label: Iron
    target: το σίδερο
    english: the iron
  hairdryer:
    label: Hairdryer
    target: το πιστολάκι
    english: the hairdryer
  television:
    label: Television
    target: η τηλεόραση
    english: the television
  safe:
    label: Safe
    target: το χρηματοκιβώτιο
    english: the safe
  wi_fi:
    label: Wi-Fi
    target: το ίντερνετ
    english: the internet
  water_heater:
    label: Water heater
    target: ο θερμοσίφωνας
    english: the water heater
  lift:
    label: Lift
    target: το ασανσέρ
    english: the lift
  remote_control:
    label: Remote control
    target: το τηλεκοντρόλ
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: η καφετιέρα
    english: the coffee machine
