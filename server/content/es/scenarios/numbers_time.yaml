note: >-
  Timetables use the twenty-four-hour clock, but people say “las ocho de la tarde”. “Mediodía”
  means lunchtime, around two, and “con” separates euros from cents. The Canary Islands are an
  hour behind the rest of Spain.
sections:
  Counting:
    two-three:
      target: Uno, dos, tres.
      english: One, two, three.
      responses:
        - target: ¿Tres en total?
          meaning: Three in all?
        - target: Solo me quedan dos.
          meaning: I only have two left.
    four-five-six:
      target: Cuatro, cinco, seis.
      english: Four, five, six.
      responses:
        - target: ¿Le pongo seis?
          meaning: Shall I give you six?
        - target: Falta uno.
          meaning: There’s one missing.
    seven-eight-nine-ten:
      target: Siete, ocho, nueve, diez.
      english: Seven, eight, nine, ten.
      responses:
        - target: Diez justos.
          meaning: Exactly ten.
        - target: Sobra uno.
          meaning: There’s one too many.
    eleven-twelve-thirteen-fourteen:
      target: Once, doce, trece, catorce, quince.
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: ¿Ha dicho dos o doce?
          meaning: Did you say two or twelve?
        - target: Quince, de acuerdo.
          meaning: Fifteen, all right.
    sixteen-seventeen-eighteen-nineteen:
      target: Dieciséis, diecisiete, dieciocho, diecinueve.
      english: Sixteen, seventeen, eighteen, nineteen.
      responses:
        - target: Y uno más, veinte.
          meaning: And one more makes twenty.
        - target: Yo cuento dieciocho.
          meaning: I make it eighteen.
    twenty-thirty-forty-fifty:
      target: Veinte, treinta, cuarenta, cincuenta.
      english: Twenty, thirty, forty, fifty.
      responses:
        - target: Cincuenta, está bien.
          meaning: Fifty, that’s right.
        - target: Faltan diez.
          meaning: That’s ten short.
    sixty-seventy-eighty-ninety:
      target: Sesenta, setenta, ochenta, noventa.
      english: Sixty, seventy, eighty, ninety.
      responses:
        - target: ¿Sesenta, con seis?
          meaning: Sixty, with a six?
        - target: Noventa en total.
          meaning: Ninety in all.
    hundred-two-hundred-five:
      target: Cien, doscientos, quinientos, mil.
      english: A hundred, two hundred, five hundred, a thousand.
      responses:
        - target: ¿En billetes de cincuenta?
          meaning: In fifties?
        - target: No tengo tanto cambio.
          meaning: I don’t have that much change.
  Amounts:
    how-much-altogether:
      target: ¿Cuánto es en total?
      english: How much is it altogether?
      responses:
        - target: Catorce con noventa.
          meaning: Fourteen euros ninety.
        - target: Veinticinco justos.
          meaning: Exactly twenty-five.
    show-price-screen:
      target: ¿Me enseña el precio en la pantalla?
      english: Could you show me the price on the screen?
      responses:
        - target: Mire, aquí sale.
          meaning: Look, it’s shown here.
        - target: Se lo apunto en un papel.
          meaning: I’ll write it on some paper.
    say-sixty-or-seventy:
      target: ¿Ha dicho sesenta o setenta?
      english: Did you say sixty or seventy?
      responses:
        - target: 'Sesenta: seis, cero.'
          meaning: 'Sixty: six, zero.'
        - target: 'Setenta: siete, cero.'
          meaning: 'Seventy: seven, zero.'
    half-kilo:
      target: Medio kilo, por favor.
      english: Half a kilo, please.
      responses:
        - target: Se pasa un poquito.
          meaning: It’s slightly over.
        - target: Solo queda un cuarto.
          meaning: There’s only a quarter left.
    just-half:
      target: Solo la mitad.
      english: Just half.
      responses:
        - target: ¿Corto por aquí?
          meaning: Shall I cut here?
        - target: No lo puedo partir.
          meaning: I can’t split it.
    per-person-or-altogether:
      target: ¿Es por persona o en total?
      english: Is that per person or altogether?
      responses:
        - target: Por persona.
          meaning: Per person.
        - target: Entre todos.
          meaning: For all of you.
    say-number-digit-time:
      target: ¿Me dice el número cifra por cifra?
      english: Could you say the number one digit at a time?
      responses:
        - target: Seis, cero, nueve.
          meaning: Six, zero, nine.
        - target: Se lo escribo, que es largo.
          meaning: I’ll write it, as it’s long.
  The time:
    what-time:
      target: ¿Qué hora es?
      english: What time is it?
      responses:
        - target: La una y cuarto.
          meaning: A quarter past one.
        - target: Las cinco menos diez.
          meaning: Ten to five.
    what-time-open:
      target: ¿A qué hora abren?
      english: What time do you open?
      responses:
        - target: A las diez en punto.
          meaning: At ten sharp.
        - target: A las nueve y media.
          meaning: At half past nine.
    what-time-close:
      target: ¿A qué hora cierran?
      english: What time do you close?
      responses:
        - target: A las dos, y abrimos a las cinco.
          meaning: At two, and we reopen at five.
        - target: A las nueve menos cuarto.
          meaning: At a quarter to nine.
    morning-or-evening:
      target: ¿De la mañana o de la tarde?
      english: In the morning or the evening?
      responses:
        - target: De la mañana.
          meaning: In the morning.
        - target: De la tarde, a las veinte horas.
          meaning: In the evening, at twenty hundred hours.
    how-long-wait:
      target: ¿Cuánto hay que esperar?
      english: How long is the wait?
      responses:
        - target: Cinco minutos.
          meaning: Five minutes.
        - target: Una hora larga.
          meaning: A good hour.
    running-ten-minutes-late:
      target: Llego diez minutos tarde.
      english: I’m running ten minutes late.
      responses:
        - target: Le esperamos.
          meaning: We’ll wait for you.
        - target: Más no podemos esperar.
          meaning: We can’t wait any longer than that.
    what-time-suits:
      speakerRole: staff
      target: ¿A qué hora le viene bien?
      english: What time suits you?
      responses:
        - target: Sobre las ocho.
          meaning: Around eight.
        - target: Lo antes posible.
          meaning: As soon as possible.
  Days:
    today-or-tomorrow:
      target: ¿Es hoy o mañana?
      english: Is it today or tomorrow?
      responses:
        - target: Mañana por la mañana.
          meaning: Tomorrow morning.
        - target: Pasado mañana.
          meaning: The day after tomorrow.
    monday-tuesday-or-wednesday:
      target: ¿Lunes, martes o miércoles?
      english: Monday, Tuesday or Wednesday?
      responses:
        - target: El martes.
          meaning: Tuesday.
        - target: Cualquiera menos el lunes.
          meaning: Any day but Monday.
    thursday-or-friday:
      target: ¿Puede ser el jueves o el viernes?
      english: Could it be Thursday or Friday?
      responses:
        - target: El jueves por la tarde.
          meaning: Thursday afternoon.
        - target: Ya sería la semana que viene.
          meaning: It would have to be next week.
    open-saturday-sunday:
      target: ¿Abren el sábado y el domingo?
      english: Are you open on Saturday and Sunday?
      responses:
        - target: Solo el sábado.
          meaning: Only Saturday.
        - target: Todos los días.
          meaning: Every day.
    what-date-today:
      target: ¿Qué fecha es hoy?
      english: What’s the date today?
      responses:
        - target: Uno de mayo.
          meaning: The first of May.
        - target: Estamos a quince de agosto.
          meaning: It’s the fifteenth of August.
