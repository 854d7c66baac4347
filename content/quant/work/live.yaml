- id: work-live-01
  difficulty: 1
  stem: |
    Zoya does in 3 days what Yash does in 5 days. Together they can finish a survey in 15 days. How long would Zoya take alone?
  options: ['40 days', '30 days', '25 days', '24 days']
  answer: D
  explanation: |
    Their rates are in the ratio 5 : 3, so the survey is 8 × 15 = 120 units. Zoya needs 120 ÷ 5 = 24 days. 40 days is Yash's time, and comes from reading 3 : 5 as the ratio of their rates.
- id: work-live-02
  difficulty: 2
  stem: |
    With 5 more workers, a crew would finish a job 4 days sooner. With 5 fewer, it would take 6 days longer. All workers are equally fast. How long does the actual crew take?
  options: ['30 days', '24 days', '20 days', '25 days']
  answer: B
  explanation: |
    With $n$ workers and $d$ days, $(n+5)(d-4)=nd$ gives $5d-4n=20$, and $(n-5)(d+6)=nd$ gives $6n-5d=30$. Adding them, $n=25$ and so $d=24$. 25 is the number of workers, not of days.
- id: work-live-03
  difficulty: 2
  stem: |
    Anu starts proofreading a 168-page report from the first page at 9 am, at 12 pages an hour. Biju starts from the last page at 10:30 am and works backwards at 18 pages an hour. They stop when every page has been read. How many pages does Anu read?
  options: ['90', '78', '84', '60']
  answer: B
  explanation: |
    Anu reads 18 pages before Biju starts. The other 150 are shared in the ratio 12 : 18, so she reads 60 more, making 78. 60 leaves out her head start.
- id: work-live-04
  difficulty: 2
  stem: |
    Two taps can fill a drum in 20 minutes and 30 minutes. A pump draws out 15 litres a minute. With both taps and the pump running, the empty drum fills in 18 minutes. What is its capacity?
  options: ['540 litres', '270 litres', '180 litres', '360 litres']
  answer: A
  explanation: |
    In 18 minutes the taps supply 0.9 + 0.6 = 1.5 drums, so the pump has removed half a drum. That is 270 litres, and the drum holds 540 litres. Stopping at 270 litres gives only what was pumped out.
- id: work-live-05
  difficulty: 1
  stem: |
    One potter makes 50 cups an hour, of which 10% crack. Another makes 40 an hour, of which 5% crack. How long must they work together to get 1,494 sound cups?
  options: ['16.6 hours', '20 hours', '18 hours', '19.5 hours']
  answer: C
  explanation: |
    They make 45 + 38 = 83 sound cups an hour, so they need 1,494 ÷ 83 = 18 hours. 16.6 hours counts the cracked cups as well.
- id: work-live-06
  difficulty: 2
  stem: |
    A tap fills a sump in 40 minutes. One day the drain is left open for the first 25 minutes, and the sump takes 10 minutes longer than usual to fill. How long does the drain alone take to empty a full sump?
  options: ['200 minutes', '160 minutes', '100 minutes', '62.5 minutes']
  answer: C
  explanation: |
    The drain wastes in 25 minutes what the tap supplies in 10, so it takes 2.5 times as long as the tap. It needs 2.5 × 40 = 100 minutes. 200 minutes assumes that the drain stayed open for all 50 minutes.
- id: work-live-07
  difficulty: 2
  stem: |
    A scooter tyre lasts 30,000 km on the rear wheel or 45,000 km on the front wheel, wearing evenly with distance. A rider has three new tyres and may swap them between the wheels and the spare at will. What is the greatest distance that she can ride on them?
  options: ['54,000 km', '36,000 km', '45,000 km', '56,250 km']
  answer: A
  explanation: |
    Riding 90,000 km would use up 3 tyres at the rear and 2 at the front, so each tyre is worth 18,000 km of riding. By rotating all three so that they wear out together, she gets 54,000 km. 56,250 km averages the two lives instead of adding the rates of wear.
- id: work-live-08
  difficulty: 2
  stem: |
    Charan can do a job in 20 days and Divya in 30 days. They take it up together, but Divya is absent on twice as many days as Charan, and they are never absent on the same day. The job takes exactly 19 days. On how many days do both work?
  options: ['5', '9', '12', '4']
  answer: D
  explanation: |
    Call the job 60 units, with rates of 3 and 2. Nineteen full days would give 95, so absences cost 35 units, and $3x+2(2x)=35$ gives $x=5$. One or the other is away on 15 days, leaving 4. 5 is the number of days that Charan misses.
