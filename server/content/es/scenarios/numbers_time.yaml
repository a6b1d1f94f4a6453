note: >-
  Timetables use the twenty-four-hour clock, but people say “las ocho de la tarde”. “Mediodía” means lunchtime, around two, and “con”
  separates euros from cents. The Canary Islands are an hour behind the rest of Spain.
sections:
  Counting:
    two-three:
      target: Uno, dos, tres.
      english: One, two, three.
      responses:
        - target: ¿Tres en total?
          meaning: Three in all?
          answers:
            - target: Sí, tres.
              english: Yes, three.
            - target: No, {number}.
              english: No, {number}.
              slots: {number: number}
        - target: Solo me quedan dos.
          meaning: I only have two left.
    four-five-six:
      target: Cuatro, cinco, seis.
      english: Four, five, six.
      responses:
        - target: ¿Le pongo seis?
          meaning: Shall I give you six?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, {number}.
              english: No, {number}.
              slots: {number: number}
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
          answers:
            - target: Dos.
              english: Two.
            - target: Doce.
              english: Twelve.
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
          answers:
            - target: Sí, seis, cero.
              english: Yes, six, zero.
            - target: 'No, setenta: siete, cero.'
              english: 'No, seventy: seven, zero.'
        - target: Noventa en total.
          meaning: Ninety in all.
    hundred-two-hundred-five:
      target: Cien, doscientos, quinientos, mil.
      english: A hundred, two hundred, five hundred, a thousand.
      responses:
        - target: ¿En billetes de cincuenta?
          meaning: In fifties?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: Mejor de veinte.
              english: Twenties would be better.
        - target: No tengo tanto cambio.
          meaning: I don’t have that much change.
    count-one-to-five:
      intent: count_one_to_five
      target: Uno, dos, tres, cuatro, cinco.
      english: One, two, three, four, five.
      responses:
        - target: Cinco, eso es.
          meaning: Five, that’s it.
        - target: Yo cuento cuatro.
          meaning: I make it four.
    count-six-to-ten:
      intent: count_six_to_ten
      target: Seis, siete, ocho, nueve, diez.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Están los diez.
          meaning: All ten are there.
        - target: Vuelva a contar, por favor.
          meaning: Count again, please.
  Amounts:
    how-much-altogether:
      intent: ask_total
      target: ¿Cuánto es en total?
      english: How much is it altogether?
      responses:
        - target: Catorce con noventa.
          meaning: Fourteen euros ninety.
        - target: Veinticinco justos.
          meaning: Exactly twenty-five.
    show-price-screen:
      answerInput: price
      target: ¿Me enseña el precio en la pantalla?
      english: Could you show me the price on the screen?
      responses:
        - target: Mire, aquí sale.
          meaning: Look, it’s shown here.
        - target: Se lo apunto en un papel.
          meaning: I’ll write it on some paper.
    say-sixty-or-seventy:
      answerInput: number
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
          answers:
            - target: Sí, por ahí.
              english: Yes, there.
            - target: Un poco menos.
              english: A little less.
        - target: No lo puedo partir.
          meaning: I can’t split it.
    per-person-or-altogether:
      intent: ask_per_person
      target: ¿Es por persona o en total?
      english: Is that per person or altogether?
      responses:
        - target: Por persona.
          meaning: Per person.
        - target: Entre todos.
          meaning: For all of you.
    say-number-digit-time:
      intent: ask_digits_singly
      target: ¿Me dice el número cifra por cifra?
      english: Could you say the number one digit at a time?
      responses:
        - target: Seis, cero, nueve.
          meaning: Six, zero, nine.
        - target: Se lo escribo, que es largo.
          meaning: I’ll write it, as it’s long.
    confirm-price:
      intent: confirm_price
      target: ¿Ha dicho {amount}?
      english: Did you say {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Sí, eso es.
          meaning: Yes, that’s right.
        - target: No, se lo escribo.
          meaning: No, I’ll write it down.
    ask-floor:
      intent: ask_floor
      target: ¿En qué planta está?
      english: Which floor is it on?
      responses:
        - target: En la planta baja.
          meaning: On the ground floor.
        - target: En la segunda.
          meaning: On the second.
    ask-price-includes:
      intent: ask_price_includes
      target: ¿Qué incluye el precio?
      english: What’s included in the price?
      responses:
        - target: Está todo incluido.
          meaning: Everything is included.
        - target: Solo esto, lo demás se paga aparte.
          meaning: Only this; the rest is extra.
  The time:
    what-time:
      intent: ask_time
      target: ¿Qué hora es?
      english: What time is it?
      responses:
        - target: La una y cuarto.
          meaning: A quarter past one.
        - target: Las cinco menos diez.
          meaning: Ten to five.
    what-time-open:
      intent: ask_opening_time
      target: ¿A qué hora abren?
      english: What time do you open?
      responses:
        - target: A las diez en punto.
          meaning: At ten sharp.
        - target: A las nueve y media.
          meaning: At half past nine.
    what-time-close:
      intent: ask_closing_time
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
      intent: ask_wait_time
      target: ¿Cuánto hay que esperar?
      english: How long is the wait?
      responses:
        - target: Cinco minutos.
          meaning: Five minutes.
        - target: Una hora larga.
          meaning: A good hour.
    running-ten-minutes-late:
      intent: state_running_late
      target: Llego {minutes} tarde.
      english: I’m running {minutes} late.
      slots: {minutes: minute_count}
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
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: at_time=10:00}
    ask-duration:
      intent: ask_duration
      target: ¿Cuánto se tarda?
      english: How long does it take?
      responses:
        - target: Unos veinte minutos.
          meaning: About twenty minutes.
        - target: Una hora, por lo menos.
          meaning: An hour at least.
    ask-earlier-time:
      intent: ask_earlier_time
      target: ¿Hay algo más temprano?
      english: Is there anything earlier?
      responses:
        - target: Sí, una hora antes.
          meaning: Yes, an hour earlier.
        - target: No, antes no hay nada.
          meaning: No, there’s nothing earlier.
    ask-later-time:
      intent: ask_later_time
      target: ¿Hay algo más tarde?
      english: Is there anything later?
      responses:
        - target: Sí, una hora después.
          meaning: Yes, an hour later.
        - target: No, después no hay nada.
          meaning: No, there’s nothing later.
    ask-return-time:
      intent: ask_return_time
      target: ¿A qué hora tenemos que estar de vuelta?
      english: What time do we need to be back?
      responses:
        - target: A las cinco como muy tarde.
          meaning: By five at the latest.
        - target: Cuando quieran, no hay hora fija.
          meaning: Whenever you like; there’s no set time.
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
    ask-open-on-day:
      intent: ask_open_on_day
      target: ¿Abren {day}?
      english: Are you open {day}?
      slots: {day: on_day=sunday}
      responses:
        - target: Sí, con el horario de siempre.
          meaning: Yes, the usual hours.
        - target: Solo por la mañana.
          meaning: Only in the morning.
        - target: No, es nuestro día de descanso.
          meaning: No, it’s our day off.
