label: Item
picker: choice
default: washing_machine
wordCategories: [home]
items:
  lock:
    label: Lock
    target: a fechadura
    english: the lock
  heating:
    label: Heating
    target: o aquecimento
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: o ar condicionado
    english: the air conditioning
  shower:
    label: Shower
    target: o chuveiro
    english: the shower
  cooker:
    label: Cooker
    target: o fogão
    english: the cooker
  oven:
    label: Oven
    target: o forno
    english: the oven
  microwave:
    label: Microwave
    target: o micro-ondas
    english: the microwave
  dishwasher:
    label: Dishwasher
    target: a máquina da loiça
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: a máquina da roupa
    english: the washing machine
  television:
    label: Television
    target: a televisão
    english: the television
  safe:
    label: Safe
    target: o cofre
    english: the safe
  water_heater:
    label: Water heater
    target: o esquentador
    english: the water heater
  coffee_machine:
    label: Coffee machine
    target: a máquina de café
    english: the coffee machine
  remote_control:
    label: Remote control
    target: o comando
    english: the remote control
