label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: één wit bolletje
    english: one white roll
  '2':
    target: twee witte bolletjes
    english: two white rolls
  '3':
    target: drie witte bolletjes
    english: three white rolls
  '4':
    target: vier witte bolletjes
    english: four white rolls
  '5':
    target: vijf witte bolletjes
    english: five white rolls
  '6':
    target: zes witte bolletjes
    english: six white rolls
  '7':
    target: zeven witte bolletjes
    english: seven white rolls
  '8':
    target: acht witte bolletjes
    english: eight white rolls
  '9':
    target: negen witte bolletjes
    english: nine white rolls
  '10':
    target: tien witte bolletjes
    english: ten white rolls
  '11':
    target: elf witte bolletjes
    english: eleven white rolls
  '12':
    target: twaalf witte bolletjes
    english: twelve white rolls
