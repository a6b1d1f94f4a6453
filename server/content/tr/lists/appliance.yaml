label: Appliance
picker: choice
default: washing_machine
wordCategories: [home]
items:
  washing_machine:
    label: Washing machine
    target: çamaşır makinesi
    english: the washing machine
  dishwasher:
    label: Dishwasher
    target: bulaşık makinesi
    english: the dishwasher
  cooker:
    label: Cooker
    target: ocak
    english: the cooker
  oven:
    label: Oven
    target: fırın
    english: the oven
  microwave:
    label: Microwave
    target: mikrodalga
    english: the microwave
  heating:
    label: Heating
    target: kalorifer
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: klima
    english: the air conditioning
  shower:
    label: Shower
    target: duş
    english: the shower
  television:
    label: Television
    target: televizyon
    english: the television
  safe:
    label: Safe
    target: kasa
    english: the safe
  lock:
    label: Lock
    target: kilit
    english: the lock
  iron:
    label: Iron
    target: ütü
    english: the iron
  remote_control:
    label: Remote control
    target: kumanda
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: kahve makinesi
    english: the coffee machine
