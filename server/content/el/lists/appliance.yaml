label: What
picker: choice
default: washing_machine
wordCategories: [home]
items:
  washing_machine:
    label: Washing machine
    target: το πλυντήριο ρούχων
    english: the washing machine
  dishwasher:
    label: Dishwasher
    target: το πλυντήριο πιάτων
    english: the dishwasher
  heating:
    label: Heating
    target: η θέρμανση
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: το κλιματιστικό
    english: the air conditioning
  shower:
    label: Shower
    target: το ντους
    english: the shower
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
  television:
    label: Television
    target: η τηλεόραση
    english: the television
  safe:
    label: Safe
    target: το χρηματοκιβώτιο
    english: the safe
  lock:
    label: Lock
    target: η κλειδαριά
    english: the lock
  water_heater:
    label: Water heater
    target: ο θερμοσίφωνας
    english: the water heater
  coffee_machine:
    label: Coffee machine
    target: η καφετιέρα
    english: the coffee machine
  remote_control:
    label: Remote control
    target: το τηλεκοντρόλ
    english: the remote control
