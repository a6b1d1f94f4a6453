label: Tickets
picker: stepper
default: '1'
items:
  '1':
    target: un aller simple
    pronunciation: an nah-lay sanpl
    english: one single
  '2':
    target: deux allers simples
    pronunciation: duh zah-lay sanpl
    english: two singles
  '3':
    target: trois allers simples
    pronunciation: trwah zah-lay sanpl
    english: three singles
  '4':
    target: quatre allers simples
    pronunciation: kahtr ah-lay sanpl
    english: four singles
  '5':
    target: cinq allers simples
    pronunciation: sank ah-lay sanpl
    english: five singles
  '6':
    target: six allers simples
    pronunciation: see zah-lay sanpl
    english: six singles
  '7':
    target: sept allers simples
    pronunciation: seht ah-lay sanpl
    english: seven singles
  '8':
    target: huit allers simples
    pronunciation: weet ah-lay sanpl
    english: eight singles
  '9':
    target: neuf allers simples
    pronunciation: nuhf ah-lay sanpl
    english: nine singles
  '10':
    target: dix allers simples
    pronunciation: dee zah-lay sanpl
    english: ten singles
  '11':
    target: onze allers simples
    pronunciation: ohnz ah-lay sanpl
    english: eleven singles
  '12':
    target: douze allers simples
    pronunciation: dooz ah-lay sanpl
    english: twelve singles
