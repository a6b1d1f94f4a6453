label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: un aller-retour
    pronunciation: an nah-lay ruh-toor
    english: one return
  '2':
    target: deux allers-retours
    pronunciation: duh zah-lay ruh-toor
    english: two returns
  '3':
    target: trois allers-retours
    pronunciation: trwah zah-lay ruh-toor
    english: three returns
  '4':
    target: quatre allers-retours
    pronunciation: kahtr ah-lay ruh-toor
    english: four returns
  '5':
    target: cinq allers-retours
    pronunciation: sank ah-lay ruh-toor
    english: five returns
  '6':
    target: six allers-retours
    pronunciation: see zah-lay ruh-toor
    english: six returns
  '7':
    target: sept allers-retours
    pronunciation: seht ah-lay ruh-toor
    english: seven returns
  '8':
    target: huit allers-retours
    pronunciation: weet ah-lay ruh-toor
    english: eight returns
  '9':
    target: neuf allers-retours
    pronunciation: nuhf ah-lay ruh-toor
    english: nine returns
  '10':
    target: dix allers-retours
    pronunciation: dee zah-lay ruh-toor
    english: ten returns
  '11':
    target: onze allers-retours
    pronunciation: ohnz ah-lay ruh-toor
    english: eleven returns
  '12':
    target: douze allers-retours
    pronunciation: dooz ah-lay ruh-toor
    english: twelve returns
