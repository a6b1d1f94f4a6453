label: Age
picker: stepper
default: '3'
items:
  '1':
    target: jeden rok
    english: one year old
  '2':
    target: dva roky
    english: two years old
  '3':
    target: tři roky
    english: three years old
  '4':
    target: čtyři roky
    english: four years old
  '5':
    target: pět let
    english: five years old
  '6':
    target: šest let
    english: six years old
  '7':
    target: sedm let
    english: seven years old
  '8':
    target: osm let
    english: eight years old
  '9':
    target: devět let
    english: nine years old
  '10':
    target: deset let
    english: ten years old
  '11':
    target: jedenáct let
    english: eleven years old
  '12':
    target: dvanáct let
    english: twelve years old
  '13':
    target: třináct let
    english: thirteen years old
  '14':
    target: čtrnáct let
    english: fourteen years old
  '15':
    target: patnáct let
    english: fifteen years old
  '16':
    target: šestnáct let
    english: sixteen years old
  '17':
    target: sedmnáct let
    english: seventeen years old
