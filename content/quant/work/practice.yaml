- id: work-practice-01
  difficulty: 1
  stem: |
    Arun and Bhavna together can paint a house in 12 days. Arun alone takes 20 days. How long does Bhavna take alone?
  options: ['8 days', '32 days', '7.5 days', '30 days']
  answer: D
  explanation: |
    Call the job 60 units. Together they do 5 units a day and Arun does 3, so Bhavna does 2 and needs 30 days. 8 days subtracts the times, but it is rates that add and subtract.
- id: work-practice-02
  difficulty: 1
  stem: |
    Working 8 hours a day, 18 workers lay 360 m of cable in 15 days. How many workers, working 9 hours a day, can lay 480 m in 16 days?
  options: ['15', '27', '20', '24']
  answer: C
  explanation: |
    The first job takes 18 × 8 × 15 = 2,160 worker-hours, or 6 for each metre. The second needs 2,880, and each worker gives 144, so 20 are needed. 15 overlooks the greater length.
- id: work-practice-03
  difficulty: 1
  stem: |
    A tap fills a tank in 6 hours, but takes 7.5 hours when the tank has a leak at the bottom. With the tap shut, how long will the leak take to empty the tank from half full?
  options: ['15 hours', '13.5 hours', '30 hours', '1.5 hours']
  answer: A
  explanation: |
    In a tank of 30 units, the tap adds 5 an hour and the net gain is 4, so the leak removes 1. Half the tank takes 15 hours. 30 hours is the time for a full tank.
- id: work-practice-04
  difficulty: 1
  stem: |
    Deepa is 60% more efficient than Esha, and takes 9 days fewer to weave a sari. How long does Esha take?
  options: ['18 days', '15 days', '22.5 days', '24 days']
  answer: D
  explanation: |
    Their rates are in the ratio 8 : 5, so their times are in the ratio 5 : 8. The gap of 3 parts is 9 days, and Esha takes 24. 15 days is Deepa's time.
- id: work-practice-05
  difficulty: 1
  stem: |
    Gopal can tile a floor in 10 days and Hari in 15 days. With Imran's help throughout, they finish in 4 days and earn ₹9,000. If pay follows the work done, what is Imran's share?
  options: ['₹2,400', '₹3,600', '₹1,500', '₹3,000']
  answer: D
  explanation: |
    In 4 days Gopal does $\frac{4}{10}$ of the work and Hari $\frac{4}{15}$, which is two-thirds in all. Imran does the other third and earns ₹3,000. ₹3,600 is Gopal's share.
- id: work-practice-06
  difficulty: 2
  stem: |
    Jai and Kavya together can do a job in 20 days, and Kavya and Lalit together in 30 days. The job is also exactly completed if Jai works for 5 days, Kavya for 15 days and Lalit for 30 days. How long would Lalit take alone?
  options: ['48 days', '72 days', '60 days', '80 days']
  answer: A
  explanation: |
    Regroup the days as 5 of Jai with Kavya, 10 of Kavya with Lalit and 20 of Lalit alone. The pairs do $\frac14+\frac13=\frac{7}{12}$, so Lalit does $\frac{5}{12}$ in 20 days and the whole in 48. 72 days credits that remainder to all 30 of his days.
- id: work-practice-07
  difficulty: 2
  stem: |
    Manu can dig a trench in 9 days and Naveen in 12 days. They work on alternate days, with Manu starting. How long does the trench take?
  options: ['$10\frac{2}{7}$ days', '$10\frac{1}{4}$ days', '$5\frac{1}{7}$ days', '$10\frac{1}{3}$ days']
  answer: B
  explanation: |
    Call the trench 36 units, so that Manu digs 4 a day and Naveen 3. Ten days account for 35 units, and Manu digs the last one in a quarter of a day. $10\frac27$ days uses their average rate, which does not apply to the last part-day.
- id: work-practice-08
  difficulty: 2
  stem: |
    Omana can audit a firm's books in 24 days and Prakash in 16 days. They start together, but Prakash leaves 4 days before the audit is completed. How long does the audit take in all?
  options: ['12 days', '13.6 days', '18 days', '8 days']
  answer: A
  explanation: |
    Call the audit 48 units, with rates of 2 and 3 a day. Omana does the last 8 units alone, and the other 40 take the pair 8 days, making 12 in all. 18 days has Prakash leaving 4 days after the start.
- id: work-practice-09
  difficulty: 2
  stem: |
    A relief camp has food for 300 people for 40 days. After 10 days, 100 more people arrive and everyone's daily ration is cut by 10%. For how many days after their arrival will the food last?
  options: ['22.5 days', '24.75 days', '25 days', '35 days']
  answer: C
  explanation: |
    The stock left is 300 × 30 = 9,000 full rations. The camp now uses 400 × 0.9 = 360 a day, so it lasts 25 more days. 24.75 days adds 10% to 22.5 days, but a cut of one-tenth stretches the food by one-ninth.
- id: work-practice-10
  difficulty: 2
  stem: |
    Three carpenters and four apprentices can fit out a shop in 10 days. Five carpenters and two apprentices can do it in 8 days. How long will five carpenters and four apprentices take?
  options: ['6.4 days', '6 days', '7.5 days', '7 days']
  answer: D
  explanation: |
    Equating the work, $30c+40a=40c+16a$, so a carpenter equals 2.4 apprentices. The job is 112 apprentice-days, and the new team equals 16 apprentices, so it takes 7 days. Counting heads alone fails, since the two given teams both have seven people and take different times.
- id: work-practice-11
  difficulty: 2
  stem: |
    A contractor has 40 days to build a road and employs 30 workers. After 24 days only 45% is built. How many more workers, working at the same rate, are needed to finish exactly on time?
  options: ['15', '25', '10', '55']
  answer: B
  explanation: |
    So far 720 worker-days have built 45%, so the other 55% needs 880. Over 16 days that means 55 workers, or 25 more. 55 is the size of the whole new team.
- id: work-practice-12
  difficulty: 2
  stem: |
    A pipe can fill an upright cylindrical tank in 12 hours. The tank develops a hole halfway up its side. Whenever the water is above the hole, it leaks at a steady rate of one-twentieth of the tank's capacity an hour. How long does the pipe now take to fill the empty tank?
  options: ['15 hours', '21 hours', '16 hours', '30 hours']
  answer: B
  explanation: |
    The lower half fills without loss in 6 hours. The upper half fills at $\frac{1}{12}-\frac{1}{20}=\frac{1}{30}$ of the tank an hour and takes 15 hours, making 21. 30 hours would be right for a hole at the bottom.
- id: work-practice-13
  difficulty: 2
  stem: |
    To do a job alone, Rani takes three times as long as Sunil and Tanvi take together. Sunil takes four times as long as Rani and Tanvi take together. All three together take 11 days. How long does Tanvi take alone?
  options: ['44 days', '26.4 days', '20 days', '33 days']
  answer: C
  explanation: |
    Rani's rate is one-third of the other two's, so she does a quarter of the joint work. Likewise Sunil does a fifth. Tanvi does the remaining $\frac{11}{20}$ in 11 days and needs 20 days alone. 26.4 days takes their shares as a third and a quarter of the whole.
- id: work-practice-14
  difficulty: 2
  stem: |
    Ten pickers can harvest an orchard in 19 days. The ten begin, and two more equally fast pickers join at the start of each day from the second day onwards. How long does the harvest take?
  options: ['10 days', '12 days', '11 days', '9 days']
  answer: A
  explanation: |
    The job is 190 picker-days. In $d$ days the teams of 10, 12, 14, … do $d(d+9)$, which reaches 190 at $d=10$. After 9 days they have done only 162.
- id: work-practice-15
  difficulty: 2
  stem: |
    Two candles of equal length burn steadily, and last 5 hours and 3 hours respectively. They are lit together. After how long is one three times as long as the other?
  options: ['160 minutes', '150 minutes', '120 minutes', '135 minutes']
  answer: B
  explanation: |
    Take the length as 15 units, so that they lose 3 and 5 units an hour. Then $15-3t=3(15-5t)$ gives $t=2.5$ hours, or 150 minutes. At 120 minutes the faster candle is down to a third of its own length, which is a different condition.
- id: work-practice-16
  difficulty: 3
  stem: |
    A queue is already waiting when a stadium opens, and fans keep arriving at a steady rate. Four identical gates would clear the queue in 30 minutes, and six would clear it in 15. Only three gates are open for the first 10 minutes. What is the least number of additional gates that must then be opened to clear the queue within 18 minutes of the stadium's opening?
  options: ['5', '6', '9', '4']
  answer: B
  explanation: |
    Measure people in gate-minutes: $Q+30r=120$ and $Q+15r=90$, so arrivals are 2 a minute and the first queue is 60. Three gates reduce it to 50 in 10 minutes. Clearing that in 8 minutes takes 6.25 gates, plus 2 for the new arrivals, so 9 gates in all and 6 more. 4 ignores the arrivals in the last 8 minutes.
- id: work-practice-17
  difficulty: 3
  premium: true
  stem: |
    Amit, Bina and Chetan work on a job one day at a time in rotation. In the order Amit, Bina, Chetan, it takes exactly 10 days. In the order Bina, Chetan, Amit, it takes $10\frac12$ days. In the order Chetan, Amit, Bina, it takes $10\frac14$ days. How long would Bina take alone?
  options: ['$11\frac{2}{5}$ days', '$10\frac{5}{6}$ days', '13 days', '$8\frac{1}{8}$ days']
  answer: C
  explanation: |
    The first nine days do the same work in every order, so what remains is $a=b+\frac{c}{2}=c+\frac{a}{4}$, in terms of their daily rates. Taking $a=8$ gives $c=6$ and $b=5$. The job is 3 × 19 + 8 = 65 units, and Bina needs 13 days. $11\frac25$ days counts only the three complete rounds.
- id: work-practice-18
  difficulty: 3
  stem: |
    Farida can do a flat's wiring in 8 days and its plumbing in 20 days. Girish can do the wiring in 12 days and the plumbing in 10 days. The two jobs can go on side by side. Either person may switch jobs at any moment, and their rates add when they share a job. What is the least time in which both jobs can be finished?
  options: ['9 days', '$11\frac{7}{15}$ days', '10 days', '$9\frac{1}{3}$ days']
  answer: D
  explanation: |
    Each should spend as long as possible on the job at which he or she is relatively better. Farida finishes the wiring in 8 days, by when Girish has done four-fifths of the plumbing. Together they do the last fifth at $\frac{3}{20}$ a day, in $\frac43$ days, making $9\frac13$. Doing both jobs jointly takes $11\frac{7}{15}$ days, since each then spends time on the weaker skill.
- id: work-practice-19
  difficulty: 3
  premium: true
  stem: |
    Three masons can build a wall alone in 12, 20 and 30 days, and charge ₹1,500, ₹800 and ₹700 a day respectively. Each can be hired for any whole number of days, and they can work at the same time. What is the least cost of getting the wall built within 8 days?
  options: ['₹17,600', '₹17,200', '₹17,500', '₹18,400']
  answer: C
  explanation: |
    Call the wall 60 units, so that they do 5, 3 and 2 a day. At the first mason's ₹300 a unit the wall costs ₹18,000; each day of the second saves ₹100, each day of the third adds ₹100, and each surplus unit paid for adds ₹300. Hiring them for 6, 8 and 3 days gives exactly 60 units and saves ₹500. Every plan in which the second works at least six days more than the third leaves a surplus and saves less, so the least cost is ₹17,500. ₹17,200 needs the first mason for 7.2 days, which is not allowed.
- id: work-practice-20
  difficulty: 3
  stem: |
    Pipe P can fill a tank in 20 hours and pipe Q in 12 hours, while a drain can empty it in 10 hours. The tank starts empty. P stays open throughout, Q is open only in the 1st, 3rd, 5th, … hours, and the drain only in the 3rd, 6th, 9th, … hours. After how long is the tank first full?
  options: ['$16\frac{1}{4}$ hours', '18 hours', '$17\frac{1}{7}$ hours', '$16\frac{2}{3}$ hours']
  answer: A
  explanation: |
    In a tank of 60 units, the hourly changes repeat as 8, 3, 2, 3, 8, −3, a gain of 21 every six hours. After 12 hours it holds 42, and the next four hours take it to 50, 53, 55 and 58. The last 2 units come at 8 an hour, so it is full after $16\frac14$ hours. $17\frac17$ hours uses the average rate, which hides the peak before the drain opens.
