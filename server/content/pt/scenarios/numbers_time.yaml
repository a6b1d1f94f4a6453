note: >-
  Timetables use the twenty-four-hour clock, and prices have a comma before the cents. Monday to Friday are numbered, from “segunda” to
  “sexta”. If a number goes by too fast, ask to see it written.
sections:
  Numbers:
    one-two-three-four:
      intent: count_one_to_five
      target: Um, dois, três, quatro, cinco.
      english: One, two, three, four, five.
      responses:
        - target: Cinco ao todo?
          meaning: Five in all?
          answers:
            - target: Sim, cinco.
              english: Yes, five.
            - target: Não, {count}.
              english: No, {count}.
              slots: {count: number=6}
        - target: Falta um.
          meaning: There’s one missing.
    six-seven-eight-nine:
      intent: count_six_to_ten
      target: Seis, sete, oito, nove, dez.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Dez, está certo.
          meaning: Ten, that’s right.
        - target: Eu contei nove.
          meaning: I counted nine.
    eleven-twelve-thirteen-fourteen:
      target: Onze, doze, treze, catorze, quinze.
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: Quinze, então.
          meaning: Fifteen, then.
        - target: Disse três ou treze?
          meaning: Did you say three or thirteen?
          answers:
            - target: Três.
              english: Three.
            - target: Treze.
              english: Thirteen.
    sixteen-seventeen-eighteen-nineteen:
      target: Dezasseis, dezassete, dezoito, dezanove.
      english: Sixteen, seventeen, eighteen, nineteen.
      responses:
        - target: E com este, vinte.
          meaning: And this makes twenty.
        - target: Pode contar outra vez?
          meaning: Can you count again?
          answers:
            - target: Claro, desde o início.
              english: Of course, from the start.
            - target: Conte comigo, por favor.
              english: Count with me, please.
    twenty-thirty-forty-fifty:
      target: Vinte, trinta, quarenta, cinquenta.
      english: Twenty, thirty, forty, fifty.
      responses:
        - target: A conta está certa.
          meaning: That’s the right amount.
        - target: Faltam dez.
          meaning: It’s ten short.
    sixty-seventy-eighty-ninety:
      target: Sessenta, setenta, oitenta, noventa, cem.
      english: Sixty, seventy, eighty, ninety, a hundred.
      responses:
        - target: Cem certos.
          meaning: Exactly a hundred.
        - target: Deu-me dez a mais.
          meaning: You gave me ten too many.
    two-hundred-five-hundred:
      answerInput: number
      target: Duzentos, quinhentos ou mil?
      english: Two hundred, five hundred or a thousand?
      responses:
        - target: Duzentos.
          meaning: Two hundred.
        - target: Quinhentos e cinquenta.
          meaning: Five hundred and fifty.
    did-say-sixty-seventy:
      answerInput: number
      target: Disse sessenta ou setenta?
      english: Did you say sixty or seventy?
      responses:
        - target: Sessenta, seis, zero.
          meaning: 'Sixty: six, zero.'
        - target: Setenta, sete, zero.
          meaning: 'Seventy: seven, zero.'
    write-number-down:
      answerInput: number
      target: Pode escrever o número?
      english: Can you write the number down?
      responses:
        - target: Mostro na calculadora.
          meaning: I’ll show you on the calculator.
        - target: Está aqui no ecrã.
          meaning: It’s here on the screen.
    ask-digits-singly:
      intent: ask_digits_singly
      target: Pode dizer os algarismos um a um?
      english: Could you say the digits one at a time?
      responses:
        - target: Nove, um, sete, quatro.
          meaning: Nine, one, seven, four.
        - target: É mais fácil escrever.
          meaning: It’s easier to write it.
  Amounts:
    how-much-altogether:
      intent: ask_total
      target: Quanto é ao todo?
      english: How much is it altogether?
      responses:
        - target: Dezoito e cinquenta.
          meaning: Eighteen fifty.
        - target: Vinte e três euros.
          meaning: Twenty-three euros.
    half-dozen:
      target: Queria meia dúzia.
      english: I’d like half a dozen.
      responses:
        - target: Seis, aqui tem.
          meaning: Six, here you are.
        - target: Só restam cinco.
          meaning: There are only five left.
    kilo-half:
      target: Um quilo e meio, por favor.
      english: A kilo and a half, please.
      responses:
        - target: Passa cem gramas.
          meaning: It’s a hundred grams over.
        - target: Só tenho um quilo.
          meaning: I only have a kilo.
    just-half:
      target: Só metade.
      english: Just half.
      responses:
        - target: Assim?
          meaning: Like this?
          answers:
            - target: Assim está bem.
              english: That’s fine like that.
            - target: Um pouco menos.
              english: A little less.
        - target: Não posso cortar.
          meaning: I can’t cut it.
    which-floor:
      intent: ask_floor
      target: Em que andar fica?
      english: Which floor is it on?
      responses:
        - target: No rés do chão.
          meaning: On the ground floor.
        - target: No terceiro.
          meaning: On the third.
    how-many-kilometres-away:
      answerInput: number
      target: A quantos quilómetros fica?
      english: How many kilometres away is it?
      responses:
        - target: Uns doze.
          meaning: About twelve.
        - target: São só trezentos metros.
          meaning: It’s only three hundred metres.
    confirm-price:
      intent: confirm_price
      target: Disse {amount}?
      english: Did you say {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Exatamente.
          meaning: Exactly.
        - target: Não, eu escrevo o valor.
          meaning: No, I’ll write the amount.
    ask-per-person:
      intent: ask_per_person
      target: É por pessoa?
      english: Is that per person?
      responses:
        - target: É, por pessoa.
          meaning: Yes, per person.
        - target: Não, é o total.
          meaning: No, it’s the total.
    ask-price-includes:
      intent: ask_price_includes
      target: O que está incluído no preço?
      english: What’s included in the price?
      responses:
        - target: Está tudo incluído.
          meaning: Everything is included.
        - target: Só o que está aqui escrito, o resto é à parte.
          meaning: Only what’s written here; the rest is extra.
  Time:
    what-time:
      intent: ask_time
      target: Que horas são?
      english: What time is it?
      responses:
        - target: São duas e um quarto.
          meaning: It’s quarter past two.
        - target: Um quarto para as seis.
          meaning: Quarter to six.
    what-time-open:
      intent: ask_opening_time
      target: A que horas abre?
      english: What time does it open?
      responses:
        - target: Às nove e meia.
          meaning: At half past nine.
        - target: Hoje não abre.
          meaning: It isn’t opening today.
    what-time-close:
      intent: ask_closing_time
      target: A que horas fecha?
      english: What time does it close?
      responses:
        - target: Às dezanove.
          meaning: At seven in the evening.
        - target: À meia-noite.
          meaning: At midnight.
    morning-evening:
      target: Da manhã ou da noite?
      english: In the morning or the evening?
      responses:
        - target: Às oito da manhã.
          meaning: At eight in the morning.
        - target: Às oito da noite.
          meaning: At eight in the evening.
    how-long-wait:
      intent: ask_wait_time
      target: Qual é o tempo de espera?
      english: How long is the wait?
      responses:
        - target: Um quarto de hora.
          meaning: A quarter of an hour.
        - target: Hora e meia.
          meaning: An hour and a half.
    back-twenty-minutes:
      target: Volto daqui a {minutes}.
      english: I’ll be back in {minutes}.
      slots: {minutes: minute_count=20}
      responses:
        - target: Até já.
          meaning: See you shortly.
        - target: Olhe que fecho à uma.
          meaning: Mind, I close at one.
    what-time-suits:
      speakerRole: staff
      target: A que horas lhe dá jeito?
      english: What time suits you?
      responses:
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: at_time=12:00}
        - target: Ao fim da tarde.
          meaning: Late afternoon.
    ten-minutes-late:
      intent: state_running_late
      target: Vou chegar {minutes} mais tarde.
      english: I’ll be {minutes} late.
      slots: {minutes: minute_count}
      responses:
        - target: Nós esperamos.
          meaning: We’ll wait.
        - target: Mais do que isso não dá.
          meaning: Any later won’t work.
    ask-duration:
      intent: ask_duration
      target: Quanto tempo demora?
      english: How long does it take?
      responses:
        - target: Uns vinte minutos.
          meaning: About twenty minutes.
        - target: Conte com uma hora.
          meaning: Allow an hour.
    ask-earlier-time:
      intent: ask_earlier_time
      answerInput: time
      target: Há alguma coisa mais cedo?
      english: Is there anything earlier?
      responses:
        - target: Sim, uma hora antes.
          meaning: Yes, an hour earlier.
        - target: Mais cedo não há nada.
          meaning: There’s nothing earlier.
    ask-later-time:
      intent: ask_later_time
      answerInput: time
      target: Há alguma coisa mais tarde?
      english: Is there anything later?
      responses:
        - target: Sim, uma hora depois.
          meaning: Yes, an hour later.
        - target: Mais tarde não há nada.
          meaning: There’s nothing later.
    ask-return-time:
      intent: ask_return_time
      answerInput: time
      target: A que horas temos de estar de volta?
      english: What time do we need to be back?
      responses:
        - target: Às cinco da tarde, o mais tardar.
          meaning: By five in the afternoon at the latest.
        - target: Não há hora marcada.
          meaning: There’s no set time.
  Days:
    today-tomorrow:
      target: É hoje ou amanhã?
      english: Is it today or tomorrow?
      responses:
        - target: Depois de amanhã.
          meaning: The day after tomorrow.
        - target: Foi ontem.
          meaning: It was yesterday.
    monday-tuesday-wednesday:
      target: Pode ser segunda, terça ou quarta?
      english: Would Monday, Tuesday or Wednesday do?
      responses:
        - target: Terça de manhã.
          meaning: Tuesday morning.
        - target: Só quinta ou sexta.
          meaning: Only Thursday or Friday.
    open-saturday-sunday:
      target: Está aberto ao sábado e ao domingo?
      english: Is it open on Saturday and Sunday?
      responses:
        - target: Todos os dias.
          meaning: Every day.
        - target: Só ao sábado de manhã.
          meaning: Only on Saturday morning.
    what-date-today:
      target: Que dia é hoje?
      english: What’s the date today?
      responses:
        - target: Dez de junho.
          meaning: The tenth of June.
        - target: Um de agosto.
          meaning: The first of August.
    tomorrow-public-holiday:
      target: Amanhã é feriado?
      english: Is tomorrow a public holiday?
      responses:
        - target: É, fecha quase tudo.
          meaning: Yes, nearly everything closes.
        - target: Não, é um dia normal.
          meaning: No, it’s a normal day.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Estão abertos {day}?
      english: Are you open {day}?
      slots: {day: on_day=sunday}
      responses:
        - target: Estamos, no horário normal.
          meaning: We are, at the usual times.
        - target: Não, estamos fechados.
          meaning: No, we’re closed.
