from dev.demo.firm import DemoFirm


def seed_reports(firm: DemoFirm) -> None:
    pass
