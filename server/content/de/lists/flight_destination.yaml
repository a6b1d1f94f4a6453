label: To
picker: choice
default: london
typed:
  target: nach {text}
  english: to {text}
items:
  london:
    label: London
    target: nach London
    english: to London
  manchester:
    label: Manchester
    target: nach Manchester
    english: to Manchester
  dublin:
    label: Dublin
    target: nach Dublin
    english: to Dublin
  new_york:
    label: New York
    target: nach New York
    english: to New York
  amsterdam:
    label: Amsterdam
    target: nach Amsterdam
    english: to Amsterdam
  paris:
    label: Paris
    target: nach Paris
    english: to Paris
